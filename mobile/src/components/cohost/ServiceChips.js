import { SERVICE_OPTIONS } from '../../constants/labels';
import { Chip, Row } from '../ui';

export function ServiceChips({ services }) {
  return (
    <Row gap="sm" isWrapping>
      {SERVICE_OPTIONS.filter((option) => services.includes(option.value)).map((option) => (
        <Chip key={option.value} label={option.label} icon={option.icon} />
      ))}
    </Row>
  );
}
