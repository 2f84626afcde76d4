import { SendMessageLimits } from '../../generated/api-limits';
import { playSelectionHaptic } from '../../platform/haptics';
import { formatCount, formatNumber } from '../../utils/formatText';
import { useDraft } from '../form/useDraft';
import { useOutbox } from '../useOutbox';

const { maxLength } = SendMessageLimits.body;

function validateBody(body) {
  const excessLength = [...body].length - maxLength;
  return excessLength > 0
    ? `A message holds ${formatNumber(maxLength)} characters. This one is ${formatCount(excessLength, 'character')} over.`
    : undefined;
}

/** The text in a conversation's composer. Text past the limit is kept and flagged. */
export function useMessageDraft({ conversationId, recipientName }) {
  const outbox = useOutbox();
  const [text = '', setDraft] = useDraft(`message:${conversationId}`);
  const body = text.trim();
  const errorMessage = validateBody(body);

  function sendText() {
    playSelectionHaptic();
    outbox.enqueue('sendMessage', { conversationId, recipientName, body });
    setDraft(undefined);
  }

  return { text, errorMessage, canSend: body !== '' && !errorMessage, setText: setDraft, sendText };
}
