import { writePitchSentences } from '../../src/utils/pitch/pitchSentences';
import { buildInitialPitchValues, getPitchTerms } from '../../src/utils/pitch/pitchValues';
import { buildCohostSummary } from '../support/fixtures';
import { buildLead } from './leadFixtures';

const today = new Date(2027, 0, 9, 18);

/** Drafts from the prefilled terms. Each parameter holds overrides. */
export function draftSentences({ profile: profileOverrides, terms, ...leadOverrides } = {}) {
  const profile = buildCohostSummary(profileOverrides);
  const lead = buildLead(leadOverrides);
  const values = { ...buildInitialPitchValues({ profile, card: lead.card, today }), ...terms };
  return writePitchSentences({ profile, lead, terms: getPitchTerms(values), today });
}
