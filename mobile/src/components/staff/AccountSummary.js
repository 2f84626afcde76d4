import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { joinDetails } from '../../utils/formatText';
import { Caption, Column, Text } from '../ui';

/** @param {{ label: string, account: import('../../generated/api-types').StaffAccountDto }} props */
export function AccountSummary({ label, account: { name, email, phone } }) {
  const contactDetails = joinDetails(email, phone && formatPhoneNumber(phone));
  return (
    <Column gap="none">
      <Text color="textSubtle">
        {label} <Text weight="bold">{name}</Text>
      </Text>
      {contactDetails !== '' && <Caption selectable>{contactDetails}</Caption>}
    </Column>
  );
}
