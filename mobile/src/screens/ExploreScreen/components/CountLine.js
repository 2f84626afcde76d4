import { hasUsableData } from '../../../components/layout';
import { Column, Row, Text, TextButton } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStyles } from '../ExploreScreen.styles';

export function CountLine({ results, townId }) {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const { query, countText, otherSideCountText } = results;

  return (
    <Row style={styles.countLine}>
      <Column isFlexible aria-live="polite">
        {hasUsableData(query) && (
          <Text color="textSubtle">
            <Text weight="bold">{countText}</Text>
            {otherSideCountText && `${separator}${otherSideCountText}`}
          </Text>
        )}
      </Column>
      {townId ? (
        <TextButton label="Town page" onPress={() => navigate(RouteName.TOWN, { townId })} />
      ) : (
        <TextButton label="All towns" onPress={() => navigate(RouteName.TOWNS)} />
      )}
    </Row>
  );
}
