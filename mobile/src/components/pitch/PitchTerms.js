import { formatFee } from '../../utils/cohost/formatCohost';
import { listPitchTerms } from '../../utils/pitch/formatPitch';
import { DefinitionList } from '../ui';

/** @param {{ pitch: import('../../generated/api-types').PitchDto, includesFee?: boolean }} props */
export function PitchTerms({ pitch, includesFee = true }) {
  const feeEntries = includesFee ? [{ label: 'Fee', value: formatFee(pitch) }] : [];
  return <DefinitionList entries={[...feeEntries, ...listPitchTerms(pitch)]} />;
}
