import { LeadStage } from '../generated/api-enums';
import { toOptions } from './labels';

export const LEAD_STAGE_LABELS = {
  [LeadStage.NEW]: 'New',
  [LeadStage.PITCHED]: 'Pitched',
  [LeadStage.IN_TALKS]: 'In talks',
  [LeadStage.WON]: 'Won',
  [LeadStage.LOST]: 'Lost',
};

export const LEAD_STAGE_OPTIONS = toOptions(LEAD_STAGE_LABELS);

export const LEAD_STAGE_TONES = {
  [LeadStage.NEW]: 'brand',
  [LeadStage.PITCHED]: 'neutral',
  [LeadStage.IN_TALKS]: 'brand',
  [LeadStage.WON]: 'brand',
  [LeadStage.LOST]: 'neutral',
};
