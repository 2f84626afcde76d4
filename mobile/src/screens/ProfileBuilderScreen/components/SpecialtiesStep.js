import { Column } from '../../../components/ui';
import { PortfolioFields } from './PortfolioFields';
import { PublicRatingFields } from './PublicRatingFields';
import { SpecialtyFields } from './SpecialtyFields';

export function SpecialtiesStep({ form }) {
  return (
    <Column gap="xxxl">
      <SpecialtyFields form={form} />
      <PortfolioFields form={form} />
      <PublicRatingFields form={form} />
    </Column>
  );
}
