import { View } from 'react-native';
import { LakeScene } from '../../../components/illustrations/LakeScene';
import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Column, ListCard, ListRow, Text } from '../../../components/ui';
import { PROFILE_STEPS, ProfileStepId } from '../../../constants/profileSteps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTheme } from '../../../theme';
import { buildStepRoute } from '../../../utils/profile/profileStatus';
import { useStyles } from '../OwnProfileScreen.styles';

export function ProfileIntroduction({ screenProps }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useAppNavigation();
  const startProfile = () => navigation.navigate(...buildStepRoute(ProfileStepId.BUSINESS));

  return (
    <Screen {...screenProps} footer={<Button label="Start my profile" onPress={startProfile} />}>
      <ScrollBody>
        <View style={styles.scene}>
          <LakeScene palette={isDark ? 'dusk' : 'day'} subject="cabin" />
        </View>
        <Column gap="xs">
          <Text variant="display" role="heading" aria-level={2}>
            Meet owners near you
          </Text>
          <Text color="textSubtle">
            Five steps, about five minutes. A person on our team checks each profile before it goes
            live.
          </Text>
        </Column>
        <ListCard>
          {PROFILE_STEPS.map(({ id, name, icon, outline }) => (
            <ListRow key={id} icon={icon} title={name} subtitle={outline} />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
