import { listPitchTerms } from '../../utils/formatPitch';
import { DefinitionList } from './DefinitionList';

/** @param {{ pitch: import('../../generated/api-types').PitchDto }} props */
export function PitchTerms({ pitch }) {
  return <DefinitionList entries={listPitchTerms(pitch)} />;
}
