import { Badge, Caption, ListCard, ListRow, Section } from '../../../components/ui';
import { SERVICE_OPTIONS } from '../../../constants/labels';
import { usePublishedProfile } from '../../../hooks/profile/usePublishedProfile';

export function NeededServices({ services }) {
  const offeredServices = usePublishedProfile().data?.services;
  const renderMatch = (service) =>
    offeredServices.includes(service) ? (
      <Badge label="You offer this" icon="checkmark" tone="brand" />
    ) : (
      <Caption>Not offered</Caption>
    );

  return (
    <Section title="Help needed">
      <ListCard>
        {SERVICE_OPTIONS.filter(({ value }) => services.includes(value)).map(
          ({ value, label, icon }) => (
            <ListRow
              key={value}
              title={label}
              icon={icon}
              detail={offeredServices && renderMatch(value)}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}
