import { defineEnum } from '../common/define-enum';
import { PitchStatus, Role } from '../common/enums';

const OPEN_STATUSES = [PitchStatus.SENT, PitchStatus.READ];

/** Keyed by target status. No user sets `closed`: it follows from the end of the search. */
export const PITCH_TRANSITIONS = {
  [PitchStatus.READ]: { role: Role.OWNER, sourceStatuses: [PitchStatus.SENT] },
  [PitchStatus.DECLINED]: { role: Role.OWNER, sourceStatuses: OPEN_STATUSES },
  [PitchStatus.ACCEPTED]: { role: Role.OWNER, sourceStatuses: OPEN_STATUSES },
  [PitchStatus.WITHDRAWN]: { role: Role.COHOST, sourceStatuses: OPEN_STATUSES },
};

/** An action is named by the status that it sets. */
export const PitchAction = defineEnum('PitchAction', Object.keys(PITCH_TRANSITIONS));

export const listPitchActions = (status, viewerRole) =>
  Object.entries(PITCH_TRANSITIONS)
    .filter(
      ([, { role, sourceStatuses }]) => role === viewerRole && sourceStatuses.includes(status),
    )
    .map(([action]) => action);
