import { useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '../../../components/form';
import { Section, TextButton } from '../../../components/ui';
import { UpdateProfileLimits } from '../../../generated/api-limits';
import { addSpecialty, listSpecialtyOptions } from '../../../utils/profile/specialties';

export function SpecialtyFields({ form }) {
  const [specialties, newSpecialty] = useWatch({
    control: form.control,
    name: ['specialties', 'newSpecialty'],
  });

  async function addTypedSpecialty() {
    if (await form.trigger('newSpecialty')) {
      form.setValue('specialties', addSpecialty(specialties, newSpecialty), {
        shouldValidate: true,
      });
      form.setValue('newSpecialty', '');
    }
  }

  return (
    <Section title="Specialties">
      <ChoiceField
        form={form}
        name="specialties"
        options={listSpecialtyOptions(specialties)}
        limits={UpdateProfileLimits.specialties}
        isOptional
      />
      <TextField
        form={form}
        name="newSpecialty"
        label="Add your own"
        placeholder="Such as lakefront docks"
        limits={UpdateProfileLimits.specialties}
        enterKeyHint="done"
        onSubmitEditing={addTypedSpecialty}
        trailing={
          newSpecialty.trim() !== '' && (
            <TextButton label="Add" aria-label="Add specialty" onPress={addTypedSpecialty} />
          )
        }
        isOptional
      />
    </Section>
  );
}
