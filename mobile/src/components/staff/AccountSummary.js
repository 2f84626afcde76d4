import { StyleSheet } from 'react-native';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { Caption, Column, Row, Text } from '../ui';

/** @param {{ label: string, account: import('../../generated/api-types').StaffAccountDto }} props */
export function AccountSummary({ label, account: { name, email, phone } }) {
  return (
    <Column gap="none">
      <Text color="textSubtle">
        {label} <Text weight="bold">{name}</Text>
      </Text>
      <Row gap="sm" isWrapping style={styles.contactDetails}>
        {Boolean(email) && (
          <Caption selectable style={styles.email}>
            {email}
          </Caption>
        )}
        {Boolean(phone) && <Caption selectable>{formatPhoneNumber(phone)}</Caption>}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ contactDetails: { rowGap: 0 }, email: { maxWidth: '100%' } });
