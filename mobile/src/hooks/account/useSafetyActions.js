import { useNavigation } from '@react-navigation/native';
import { createBlock } from '../../api/blocks';
import { REPORT_TARGET_NOUNS } from '../../constants/reportLabels';
import { RouteName } from '../../constants/routeNames';
import { showSuccessToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/dialogStore';
import { useOnlineMutation } from '../useOnlineMutation';
import { useCurrentUser } from './useCurrentUser';

const BLOCK_COHOST_EFFECTS = [
  'They won’t see any of your properties.',
  'Their pitches close, and any reveal or contact sharing ends.',
  'All your conversations with them end at once, so they may guess that those properties share an owner.',
];
const BLOCK_OWNER_EFFECTS = [
  'Any conversation, pitch and reminder for this property ends.',
  'This owner can’t send you new requests.',
];

/**
 * The Report and Block actions of a MenuButton. A visitor gets only Report, and signs in first.
 *
 * @param {object} options
 * @param {{ targetType: string, targetId: string }} options.report
 * @param {{ cohostId: string } | { propertyId: string }} [options.block]
 * @param {string} [options.name] The person to block, as the screen names them.
 */
export function useSafetyActions({ report, block, name }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const blockMutation = useOnlineMutation(createBlock, {
    onSuccess: () => showSuccessToast(`Blocked ${name}.`),
  });

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: `Block ${name}?`,
      message: 'We won’t notify them. You can unblock them under Account.',
      bulletPoints: block.cohostId ? BLOCK_COHOST_EFFECTS : BLOCK_OWNER_EFFECTS,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) {
      blockMutation.mutate(block);
    }
  }

  const reportAction = {
    label: `Report this ${REPORT_TARGET_NOUNS[report.targetType]}`,
    icon: 'flag-outline',
    onPress: () => navigation.navigate(RouteName.REPORT, report),
  };
  const blockAction = {
    label: `Block ${name}`,
    icon: 'ban-outline',
    isDestructive: true,
    onPress: confirmBlock,
  };
  return block && user ? [reportAction, blockAction] : [reportAction];
}
