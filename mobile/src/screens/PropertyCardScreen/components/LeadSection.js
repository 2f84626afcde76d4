import { useState } from 'react';
import { FitBreakdown } from '../../../components/lead/FitBreakdown';
import { ReminderSheet } from '../../../components/lead/ReminderSheet';
import { StagePicker } from '../../../components/lead/StagePicker';
import { Card, Divider, ListCard, ListRow, Section } from '../../../components/ui';
import { formatReminder } from '../../../utils/lead/formatLead';

export function LeadSection({ lead }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Your lead">
      <Card>
        <FitBreakdown lead={lead} />
        <Divider />
        <StagePicker lead={lead} />
      </Card>
      {lead.canSetReminder && (
        <ListCard>
          <ListRow
            title={lead.remindAt ? formatReminder(lead) : 'Set a reminder'}
            icon="alarm-outline"
            color={lead.remindAt ? 'warning' : 'text'}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      )}
      <ReminderSheet lead={lead} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Section>
  );
}
