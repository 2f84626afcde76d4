import { useWatch } from 'react-hook-form';
import { FEE_MODEL_OPTIONS, FEE_UNIT_LABELS } from '../../constants/labels';
import { FeeModel } from '../../generated/api-enums';
import { FieldFrame, NumberField } from '../form';
import { SegmentedControl } from '../ui';

/** The `feeModel` and `feeValue` of a form. Returning to the model of `profile` restores its fee. */
export function FeeFields({ form, profile, limits }) {
  const feeModel = useWatch({ control: form.control, name: 'feeModel' });
  const isPercent = feeModel === FeeModel.PERCENT;

  // The amount of one fee model means nothing in another: 18% is not $18 a month.
  function changeFeeModel(newFeeModel) {
    if (newFeeModel !== feeModel) {
      form.setValue('feeModel', newFeeModel);
      form.setValue('feeValue', newFeeModel === profile.feeModel ? profile.feeValue : null);
      form.clearErrors('feeValue');
    }
  }

  return (
    <>
      <FieldFrame label="How you charge">
        <SegmentedControl
          label="How you charge"
          options={FEE_MODEL_OPTIONS}
          value={feeModel}
          onChange={changeFeeModel}
        />
      </FieldFrame>
      <NumberField
        form={form}
        name="feeValue"
        label="Your fee"
        limits={isPercent ? { ...limits, maximum: 100 } : limits}
        prefix={isPercent ? undefined : '$'}
        suffix={`${isPercent ? '% ' : ''}${FEE_UNIT_LABELS[feeModel]}`}
      />
    </>
  );
}
