import { applyUpdateToPages, applyUpdateToReminders } from '../../src/utils/lead/leadUpdates';
import { buildReminderPresets } from '../../src/utils/lead/reminderPresets';
import { buildLead } from './leadFixtures';

const EARLIER_TIME = '2027-02-01T14:00:00.000Z';
const LATER_TIME = '2027-02-02T14:00:00.000Z';

describe('a stage change', () => {
  const lead = buildLead({ remindAt: LATER_TIME });
  const update = { lead, changes: { stage: 'won' } };
  const stageCounts = { all: 1, new: 1, won: 0 };
  const expectedCounts = { all: 1, new: 0, won: 1 };

  it('removes the lead from the list of its old stage', () => {
    expect(applyUpdateToPages([{ items: [lead], stageCounts }], update, 'new')).toEqual([
      { items: [], stageCounts: expectedCounts },
    ]);
  });

  it('adds the lead to the list of its new stage', () => {
    expect(applyUpdateToPages([{ items: [], stageCounts }], update, 'won')).toMatchObject([
      { items: [{ propertyId: lead.propertyId, stage: 'won' }], stageCounts: expectedCounts },
    ]);
  });

  it('leaves a list that already includes it unchanged', () => {
    const pages = applyUpdateToPages([{ items: [lead], stageCounts }], update);

    expect(applyUpdateToPages(pages, update)).toEqual(pages);
  });

  it.each(['won', 'lost'])('to %s clears the reminder', (stage) => {
    expect(applyUpdateToReminders([lead], { lead, changes: { stage } })).toEqual([]);
  });
});

it('inserts a new reminder in time order', () => {
  const update = { lead: buildLead(), changes: { remindAt: EARLIER_TIME } };

  const leads = applyUpdateToReminders([buildLead({ remindAt: LATER_TIME })], update);

  expect(leads.map((lead) => lead.remindAt)).toEqual([EARLIER_TIME, LATER_TIME]);
});

it.each([
  [10, ['11:30 AM', '4:00 PM', 'Jan 10, 9:00 AM', 'Jan 12, 9:00 AM', 'Jan 16, 9:00 AM']],
  [23, ['Jan 10, 12:30 AM', 'Jan 10, 9:00 AM', 'Jan 12, 9:00 AM', 'Jan 16, 9:00 AM']],
])('offers only future reminder presets at hour=%i', (hour, expectedLabels) => {
  const presets = buildReminderPresets(new Date(2027, 0, 9, hour, 30));

  expect(presets.map((preset) => preset.timeLabel)).toEqual(expectedLabels);
});
