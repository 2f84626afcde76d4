import { ChoiceField } from '../../../components/form';
import { PropertyCardView } from '../../../components/property/PropertyCardView';
import { SERVICE_OPTIONS } from '../../../constants/labels';
import { formatServices } from '../../../utils/cohost/formatCohost';

export function ServicesStep({ form, lead, profile }) {
  // A draft can hold a service that has since left the profile, and needs its chip to drop it.
  const services = [...profile.services, ...form.getValues('services')];
  return (
    <>
      <ChoiceField
        form={form}
        name="services"
        label="Your services"
        hint={`This owner needs ${formatServices(lead.card.servicesNeeded)}.`}
        options={SERVICE_OPTIONS.filter((option) => services.includes(option.value))}
      />
      <PropertyCardView card={lead.card} />
    </>
  );
}
