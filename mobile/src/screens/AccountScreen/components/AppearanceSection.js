import { Section, SegmentedControl } from '../../../components/ui';
import { toOptions } from '../../../constants/labels';
import { AppearanceMode, setAppearanceMode, useSettingsStore } from '../../../stores/settingsStore';

const APPEARANCE_OPTIONS = toOptions({
  [AppearanceMode.SYSTEM]: 'System',
  [AppearanceMode.LIGHT]: 'Light',
  [AppearanceMode.DARK]: 'Dark',
});

export function AppearanceSection() {
  const appearanceMode = useSettingsStore((state) => state.appearanceMode);
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearanceMode}
        onChange={setAppearanceMode}
      />
    </Section>
  );
}
