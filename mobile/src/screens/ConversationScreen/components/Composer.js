import { TextInput } from 'react-native';
import { Caption, IconButton, Row } from '../../../components/ui';
import { useMessageDraft } from '../../../hooks/conversation/useMessageDraft';
import { MAX_FONT_SCALE, useTheme } from '../../../theme';
import { useStyles } from '../ConversationScreen.styles';

/** The only subscriber to the draft, so typing renders nothing else. */
export function Composer({ conversationId, recipientName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const draft = useMessageDraft({ conversationId, recipientName });

  return (
    <>
      {Boolean(draft.errorMessage) && (
        <Caption color="danger" weight="semibold" role="alert">
          {draft.errorMessage}
        </Caption>
      )}
      <Row align="flex-end">
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          value={draft.text}
          onChangeText={draft.setText}
          style={[styles.input, draft.errorMessage && styles.invalidInput]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={!draft.canSend}
          onPress={draft.sendText}
        />
      </Row>
    </>
  );
}
