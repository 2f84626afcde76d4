import { View } from 'react-native';
import { InsuranceStatus } from '../../generated/api-enums';
import { ListRow, ToggleRow } from '../ui';

/** `unsavedFlags` and the argument of `onChange` hold only the VerificationDto flags that changed. */
export function VerificationToggles({ profile, unsavedFlags = {}, isDisabled, onChange }) {
  const { insuranceStatus, verified, canVerifyInsurance, canVerifyRatings } = profile;
  return (
    <View>
      {insuranceStatus === InsuranceStatus.NONE ? (
        <ListRow title="Insurance" subtitle="No current certificate to verify" />
      ) : (
        <ToggleRow
          title="Insurance verified"
          value={unsavedFlags.isInsuranceVerified ?? insuranceStatus === InsuranceStatus.VERIFIED}
          isDisabled={isDisabled || !canVerifyInsurance}
          onChange={(isOn) => onChange({ isInsuranceVerified: isOn })}
        />
      )}
      <ToggleRow
        title="Ratings checked"
        value={unsavedFlags.verified ?? verified}
        isDisabled={isDisabled || !canVerifyRatings}
        onChange={(isOn) => onChange({ verified: isOn })}
      />
    </View>
  );
}
