import { useController } from 'react-hook-form';
import { Role } from '../../generated/api-enums';
import { FieldFrame } from '../form';
import { Column, IconTile, OptionCard } from '../ui';

const ROLE_CHOICES = [
  {
    roles: [Role.OWNER],
    icon: 'home',
    title: 'I own a rental',
    subtitle: 'Find a local co-host, free.',
  },
  {
    roles: [Role.COHOST],
    icon: 'key',
    title: 'I’m a co-host',
    subtitle: 'Meet owners in your towns.',
  },
  {
    roles: [Role.OWNER, Role.COHOST],
    icon: 'people',
    title: 'Both',
    subtitle: 'I own a rental and look after others.',
  },
];
const LABEL = 'How will you use Pinekey?';

const hasSameRoles = (first, second) =>
  first.length === second.length && first.every((role) => second.includes(role));

/** The `roles` field of a form. */
export function RolesField({ form }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'roles',
    rules: { required: 'Choose one.' },
  });
  return (
    <FieldFrame label={LABEL} errorMessage={fieldState.error?.message}>
      <Column gap="sm" role="radiogroup" aria-label={LABEL}>
        {ROLE_CHOICES.map(({ roles, icon, title, subtitle }) => (
          <OptionCard
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} size={44} />}
            isSelected={hasSameRoles(roles, field.value)}
            onSelect={() => field.onChange(roles)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
