import { LOGO_FRAME_SIZE } from '../../components/cohost/CohostProfileView/ProfileSummary';
import { defineStyles } from '../../theme';

export const useStyles = defineStyles(() => ({
  hero: { marginBottom: -LOGO_FRAME_SIZE / 2 },
  footerFee: { minWidth: '28%' },
}));
