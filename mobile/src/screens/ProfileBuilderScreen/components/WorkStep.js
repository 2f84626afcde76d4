import { useWatch } from 'react-hook-form';
import { FeeFields } from '../../../components/cohost/FeeFields';
import { ChoiceField, NumberField } from '../../../components/form';
import { SERVICE_OPTIONS } from '../../../constants/labels';
import { UpdateProfileLimits } from '../../../generated/api-limits';
import { describeOpenings, getCapacityMaxLimits } from '../../../utils/profile/capacity';

export function WorkStep({ form, profile }) {
  const [capacityCurrent, capacityMax] = useWatch({
    control: form.control,
    name: ['capacityCurrent', 'capacityMax'],
  });
  return (
    <>
      <ChoiceField
        form={form}
        name="services"
        label="Services you offer"
        options={SERVICE_OPTIONS}
      />
      <FeeFields form={form} profile={profile} limits={UpdateProfileLimits.feeValue} />
      <NumberField
        form={form}
        name="capacityCurrent"
        label="Homes you look after now"
        limits={UpdateProfileLimits.capacityCurrent}
        isInteger
        nextFieldName="capacityMax"
      />
      <NumberField
        form={form}
        name="capacityMax"
        label="Most homes you can handle"
        hint={describeOpenings({ capacityCurrent, capacityMax })}
        limits={getCapacityMaxLimits(capacityCurrent)}
        isInteger
      />
    </>
  );
}
