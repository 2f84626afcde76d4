import { View } from 'react-native';
import { REFUSED_BADGE } from '../../constants/labels';
import { useOutbox } from '../../hooks/useOutbox';
import { useIsOnline } from '../../stores/connectionStore';
import { useUploadProgress } from '../../stores/uploadProgressStore';
import { defineStyles } from '../../theme';
import { Badge, BadgeRow, Button, Caption, Column, MenuButton, Photo, Touchable } from '../ui';

function UploadBadge({ outboxItem }) {
  const isOnline = useIsOnline();
  const percent = Math.round(useUploadProgress(outboxItem.id) * 100);
  if (outboxItem.error) {
    return <Badge {...REFUSED_BADGE} />;
  }
  return isOnline && percent > 0 ? (
    <Badge label={`Uploading ${percent}%`} icon="cloud-upload" tone="brand" />
  ) : (
    <Badge label="Waiting" icon="time" tone="warning" />
  );
}

export function PhotoTile({ photo, index, actions, onPress }) {
  const styles = useStyles();
  const outbox = useOutbox();
  const { outboxItem } = photo;
  const isCover = index === 0;
  const photoNumber = index + 1;
  return (
    <Column gap="sm">
      <View>
        <Touchable label={`View photo ${photoNumber}`} onPress={onPress}>
          <Photo photo={photo} isFullSize={isCover} style={isCover ? styles.cover : styles.photo} />
        </Touchable>
        <View style={styles.badges}>
          <BadgeRow>
            {isCover && <Badge label="Cover" icon="star" />}
            {outboxItem && <UploadBadge outboxItem={outboxItem} />}
          </BadgeRow>
        </View>
        <MenuButton
          title={`Photo ${photoNumber}`}
          label={`Options for photo ${photoNumber}`}
          variant="outlined"
          actions={actions}
          style={styles.menuButton}
        />
      </View>
      {outboxItem?.error && (
        <>
          <Caption color="danger" weight="semibold" role="alert">
            {outboxItem.error.reason}
          </Caption>
          <Button
            label="Retry"
            aria-label={`Retry photo ${photoNumber}`}
            variant="secondary"
            isCompact
            onPress={() => outbox.retry(outboxItem.id)}
          />
        </>
      )}
    </Column>
  );
}

const useStyles = defineStyles(({ radius, spacing }) => ({
  cover: { aspectRatio: 16 / 10, borderRadius: radius.lg },
  photo: { aspectRatio: 6 / 5, borderRadius: radius.md },
  badges: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
