import { useState } from 'react';
import { useLeadActions } from '../../hooks/lead/useLeadUpdates';
import { DateInput } from '../../platform/DateInput';
import { joinDetails } from '../../utils/formatText';
import { formatLeadTitle, formatReminderTime } from '../../utils/lead/formatLead';
import { buildReminderPresets } from '../../utils/lead/reminderPresets';
import { FieldFrame } from '../form';
import { Button, Caption, ListCard, ListRow, Sheet, Text } from '../ui';

function ReminderTimePicker({ onSelect }) {
  const [openedAt] = useState(() => new Date());
  const [customDate, setCustomDate] = useState(null);
  const [errorMessage, setErrorMessage] = useState();

  function changeCustomDate(date) {
    setCustomDate(date);
    setErrorMessage(undefined);
  }

  const submitCustomDate = () =>
    customDate > new Date()
      ? onSelect(customDate)
      : setErrorMessage('That time has passed. Choose a later one.');

  return (
    <>
      <ListCard>
        {buildReminderPresets(openedAt).map(({ label, timeLabel, date }) => (
          <ListRow
            key={label}
            label={`${label}, ${timeLabel}`}
            title={label}
            detail={<Caption>{timeLabel}</Caption>}
            trailing={null}
            onPress={() => onSelect(date)}
          />
        ))}
      </ListCard>
      <FieldFrame label="Or pick a date and time" errorMessage={errorMessage}>
        <DateInput
          label="Date and time"
          value={customDate}
          onChange={changeCustomDate}
          minimumDate={openedAt}
          hasTime
        />
      </FieldFrame>
      {customDate && <Button label="Set reminder" onPress={submitCustomDate} />}
    </>
  );
}

export function ReminderSheet({ lead, isOpen, onClose }) {
  const { setReminder, clearReminder } = useLeadActions();

  function saveReminder(date) {
    setReminder(lead, date);
    onClose();
  }

  function removeReminder() {
    clearReminder(lead);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Remind me to follow up">
      <Text color="textSubtle">
        {joinDetails(
          formatLeadTitle(lead),
          lead.remindAt && `set for ${formatReminderTime(lead.remindAt)}`,
        )}
      </Text>
      {lead.canSetReminder && <ReminderTimePicker onSelect={saveReminder} />}
      {lead.remindAt && (
        <Button label="Clear reminder" variant="secondaryDanger" onPress={removeReminder} />
      )}
    </Sheet>
  );
}
