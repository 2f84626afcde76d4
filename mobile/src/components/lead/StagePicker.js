import { LEAD_STAGE_OPTIONS } from '../../constants/leadStages';
import { LeadStage } from '../../generated/api-enums';
import { useLeadActions } from '../../hooks/lead/useLeadUpdates';
import { FieldFrame } from '../form';
import { ChipGroup } from '../ui';

export function StagePicker({ lead, onChanged }) {
  const { setStage } = useLeadActions();
  // The server lets a lead without a card move only to Lost.
  const options = LEAD_STAGE_OPTIONS.filter(
    ({ value }) => lead.card || [lead.stage, LeadStage.LOST].includes(value),
  );

  function changeStage(stage) {
    if (stage !== lead.stage) {
      setStage(lead, stage);
      onChanged?.();
    }
  }

  return (
    <FieldFrame
      label="Stage"
      hint={`Only you see this.${lead.remindAt ? ' Won or Lost clears the reminder.' : ''}`}
    >
      <ChipGroup label="Stage" options={options} value={lead.stage} onChange={changeStage} />
    </FieldFrame>
  );
}
