import { NumberField, TextField } from '../../../components/form';
import { ProfileStepId } from '../../../constants/profileSteps';
import { UpdateProfileLimits } from '../../../generated/api-limits';
import { PhotoField } from './PhotoField';

export function BusinessStep({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="businessName"
        label="Business name"
        hint="Working on your own? Your name is fine."
        limits={UpdateProfileLimits.businessName}
        autoCapitalize="words"
        autoComplete="organization"
        nextFieldName="experienceYears"
      />
      <NumberField
        form={form}
        name="experienceYears"
        label="Years of experience"
        hint="Enter 0 if this is your first year."
        limits={UpdateProfileLimits.experienceYears}
        isInteger
        nextFieldName="about"
      />
      <PhotoField
        form={form}
        name="logoPhotoId"
        label="Logo"
        description="A square picture works best."
        icon="image-outline"
        stepId={ProfileStepId.BUSINESS}
      />
      <TextField
        form={form}
        name="about"
        label="About you"
        placeholder="Who you are, how you work, and how close you live."
        hint="Leave out phone numbers and e-mail."
        limits={UpdateProfileLimits.about}
        multiline
        isOptional
      />
    </>
  );
}
