import { useWatch } from 'react-hook-form';
import { CalendarField } from '../../../components/form';
import { Column, Notice, Section } from '../../../components/ui';
import { ProfileStepId } from '../../../constants/profileSteps';
import { hasExpired } from '../../../utils/profile/queuedProfile';
import { PhotoField } from './PhotoField';
import { ReferenceFields } from './ReferenceFields';

export function InsuranceStep({ form }) {
  const insurance = useWatch({ control: form.control, name: 'insurance' });
  const hasCertificate = insurance.photoId !== null;
  return (
    <Column gap="xxxl">
      <Section title="Insurance" description="Owners see a badge, never the certificate.">
        <PhotoField
          form={form}
          name="insurance.photoId"
          label="Certificate"
          description="A photo or screenshot."
          icon="document-text-outline"
          stepId={ProfileStepId.INSURANCE}
          onRemove={() => form.clearErrors('insurance')}
          isMemoryOnly
        />
        {hasCertificate && (
          <CalendarField
            form={form}
            name="insurance.expiresOn"
            label="Expiration date"
            minimumDate={new Date()}
          />
        )}
        {hasCertificate && hasExpired(insurance) && (
          <Notice
            tone="warning"
            icon="alert-circle"
            message="This certificate has expired, so your profile shows no insurance."
          />
        )}
      </Section>
      <ReferenceFields form={form} />
    </Column>
  );
}
