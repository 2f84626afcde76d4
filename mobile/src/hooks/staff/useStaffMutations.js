import { deleteProperty } from '../../api/properties';
import {
  clearTownStats,
  createUnclaimedProperty,
  decideQueueItem,
  reinstateCohost,
  setCohostVerification,
  suspendCohost,
  updateTownStats,
} from '../../api/staff';
import { showSuccessToast } from '../../services/toasts';
import { useOnlineMutation } from '../useOnlineMutation';

// The caller awaits `mutateAsync` and shows the error, beside its field where it has one.
const WITHOUT_ERROR_TOAST = { onError: undefined };

const buildToastOptions = (successText) => ({ onSuccess: () => showSuccessToast(successText) });

export const useQueueDecision = (queueName, { id, version }) =>
  useOnlineMutation(
    (decision) => decideQueueItem(queueName, id, { ...decision, version }),
    WITHOUT_ERROR_TOAST,
  );

export const useCohostVerification = ({ id, version }) =>
  useOnlineMutation(
    (flags) => setCohostVerification(id, { ...flags, version }),
    buildToastOptions('Verification saved.'),
  );

export const useCohostSuspension = (cohostId) =>
  useOnlineMutation((reason) => suspendCohost(cohostId, { reason }), WITHOUT_ERROR_TOAST);

export const useCohostReinstatement = (cohostId) =>
  useOnlineMutation((reason) => reinstateCohost(cohostId, { reason }), WITHOUT_ERROR_TOAST);

export const useTownStatsUpdate = (townId) =>
  useOnlineMutation((stats) => updateTownStats(townId, stats), {
    ...buildToastOptions('Statistics saved.'),
    ...WITHOUT_ERROR_TOAST,
  });

export const useTownStatsRemoval = (townId) =>
  useOnlineMutation(() => clearTownStats(townId), buildToastOptions('Statistics cleared.'));

export const useUnclaimedPropertyCreation = () =>
  useOnlineMutation(createUnclaimedProperty, {
    ...buildToastOptions('Property added. Its owner can claim it now.'),
    ...WITHOUT_ERROR_TOAST,
  });

export const useUnclaimedPropertyRemoval = () =>
  useOnlineMutation(deleteProperty, buildToastOptions('Property removed.'));
