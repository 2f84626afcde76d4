import { Linking } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { showErrorToast } from '../../../services/toasts';
import { formatPhoneNumber } from '../../../utils/formatPhoneNumber';
import { useStyles } from '../ConversationScreen.styles';

// A valid address can hold `?` or `&`, which would otherwise add mailto headers.
const buildMailUrl = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const openUrl = (url) =>
  Linking.openURL(url).catch(() => showErrorToast({ reason: 'This device has no app for that.' }));

function ContactLink({ verb, icon, text, url }) {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      label={`${verb} ${text}`}
      onPress={() => openUrl(url)}
      style={[styles.panelRow, styles.contactLink]}
    >
      <Icon name={icon} size={14} color="brand" />
      <Text variant="label" color="brand">
        {text}
      </Text>
    </Touchable>
  );
}

export function ContactLinks({ contact: { email, phone } }) {
  const styles = useStyles();
  return (
    <Row gap="none" justify="space-between" isWrapping style={styles.contactLinks}>
      {phone !== null && (
        <ContactLink verb="Call" icon="call" text={formatPhoneNumber(phone)} url={`tel:${phone}`} />
      )}
      <ContactLink verb="E-mail" icon="mail" text={email} url={buildMailUrl(email)} />
    </Row>
  );
}
