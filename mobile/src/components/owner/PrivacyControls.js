import { useState } from 'react';
import { toOptions } from '../../constants/labels';
import { LocationPrecision } from '../../generated/api-enums';
import { defineStyles } from '../../theme';
import {
  Avatar,
  Caption,
  Column,
  IconButton,
  ListCard,
  ListRow,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  TextButton,
  ToggleRow,
} from '../ui';
import { HiddenCohostPicker, LaterCohostsToggle } from './HiddenCohostPicker';

const PRECISION_OPTIONS = toOptions({
  [LocationPrecision.TOWN]: 'Town',
  [LocationPrecision.COUNTY]: 'County only',
});

/** The privacy settings of a property. `onChange` receives only the fields that changed. */
export function PrivacyControls({ settings, onChange }) {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isPrivate, locationPrecision, hiddenCohosts } = settings;

  function hideCohost({ id, businessName, logoUrl }) {
    setIsPickerOpen(false);
    onChange({ hiddenCohosts: [...hiddenCohosts, { id, businessName, logoUrl }] });
  }

  const unhideCohost = (cohost) =>
    onChange({ hiddenCohosts: hiddenCohosts.filter(({ id }) => id !== cohost.id) });

  const renderHiddenCohost = (cohost) => (
    <ListRow
      key={cohost.id}
      title={cohost.businessName}
      leading={<Avatar name={cohost.businessName} imageUrl={cohost.logoUrl} size={36} />}
      trailing={
        <IconButton
          icon="close-circle"
          label={`Stop hiding from ${cohost.businessName}`}
          color="textSubtle"
          onPress={() => unhideCohost(cohost)}
          style={styles.removeButton}
        />
      }
    />
  );

  return (
    <ListCard>
      <ToggleRow
        title="Private search"
        subtitle="Hide your name, title, photos, link and map point until you reveal them."
        value={isPrivate}
        onChange={(value) => onChange({ isPrivate: value })}
      />
      <Column style={styles.precision}>
        <Text weight="semibold">Show my location as</Text>
        <SegmentedControl
          label="Show my location as"
          options={PRECISION_OPTIONS}
          value={locationPrecision}
          onChange={(value) => onChange({ locationPrecision: value })}
        />
      </Column>
      <Column gap="none" style={styles.hiddenList}>
        <Row justify="space-between">
          <Text weight="semibold">Hidden from</Text>
          <TextButton
            label="Add"
            aria-label="Add a co-host to hide from"
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
        {hiddenCohosts.map(renderHiddenCohost)}
        {hiddenCohosts.length === 0 && (
          <Caption style={styles.emptyText}>
            Have a manager now? Add them, and they won’t see this search or be told.
          </Caption>
        )}
        <Sheet
          title="Hide from a co-host"
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          isFullHeight
        >
          <HiddenCohostPicker settings={settings} onChange={onChange} onSelect={hideCohost} />
        </Sheet>
      </Column>
      <LaterCohostsToggle settings={settings} onChange={onChange} />
    </ListCard>
  );
}

const useStyles = defineStyles(({ spacing }) => ({
  precision: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  hiddenList: { paddingVertical: spacing.xxs },
  emptyText: { paddingBottom: spacing.md },
  removeButton: { marginVertical: -spacing.xs, marginRight: -spacing.xs },
}));
