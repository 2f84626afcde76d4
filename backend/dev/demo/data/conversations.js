/**
 * A conversation runs in this order: quote request, pitch, typed messages. A pitch takes its fee
 * from the co-host's profile, and its services from what the property needs.
 */
export const CONVERSATIONS = [
  {
    propertyTitle: 'Lakeside A-frame',
    cohostKey: 'laurel',
    hoursAgo: 1,
    stage: 'in_talks',
    remindInHours: 4,
    isUnread: true,
    pitch: {
      setupFee: 150,
      body: 'Hello Dana,\n\nWe’re five minutes from your A-frame and already look after three homes with hot tubs on that side of the lake. We can take on turnovers, guests and repairs.\n\nWhat would you most like off your plate?',
    },
    messages: [
      ['owner', 'The Sunday drive, honestly. Who covers same-day turnovers in ski season?'],
      ['cohost', 'We have two crews, both within 20 minutes of you.'],
      ['owner', 'Great. Could we talk Tuesday?'],
      ['cohost', 'Tuesday works. Is 4:00 good? Happy to meet at the house.'],
    ],
    sharedBy: ['cohost'],
  },
  {
    propertyTitle: 'Lakeside A-frame',
    cohostKey: 'twinPines',
    hoursAgo: 3,
    stage: 'pitched',
    isUnread: true,
    pitch: {
      body: 'Hi Dana, my sister and I would do every clean and small repair ourselves, for one price each month. You’d keep talking to your guests.',
    },
  },
  {
    propertyTitle: 'Lakeside A-frame',
    cohostKey: 'harmony',
    hoursAgo: 20,
    stage: 'pitched',
    quoteRequest: 'What would about six turnovers a month cost, with the hot tub?',
    pitch: {
      estimatedMonthlyHours: 24,
      body: 'Thanks for asking. A house your size takes us about four hours, hot tub included, and you only pay for the time we work.',
    },
  },
  {
    propertyTitle: 'Trout Run Cabin',
    cohostKey: 'redCanoe',
    hoursAgo: 300,
    stage: 'won',
    sharedBy: ['owner', 'cohost'],
    pitch: {
      status: 'accepted',
      body: 'We pass your cabin every day and can keep it clean and the woodshed full.',
    },
    messages: [
      ['owner', 'That’s just what we need. The key is yours.'],
      ['cohost', 'Thank you! First clean is done and half a cord is stacked.'],
    ],
  },
  {
    propertyTitle: 'Hemlock Lodge',
    cohostKey: 'laurel',
    hoursAgo: 5,
    stage: 'pitched',
    remindInHours: 48,
    isUnread: true,
    pitch: {
      isCleaningBilledSeparately: true,
      body: 'Hello,\n\nFor your 4-bedroom in Pike County we can take on cleaning and guest messaging. Someone is on call every weekend, and you get photos after each turnover.',
    },
  },
  {
    propertyTitle: 'Hemlock Lodge',
    cohostKey: 'hearth',
    hoursAgo: 9,
    stage: 'in_talks',
    isRevealed: true,
    isUnread: true,
    pitch: {
      noticeDays: 60,
      body: 'We’ve handled several quiet handovers in Pike County, and every existing booking was honored.',
    },
    messages: [
      ['owner', 'My current manager doesn’t know I’m looking. I’ve shown you the house.'],
      ['cohost', 'It’s beautiful, and this stays between us. How much notice do you owe them?'],
    ],
  },
  {
    propertyTitle: 'Slopeside Townhouse',
    cohostKey: 'laurel',
    hoursAgo: 2,
    stage: 'new',
    isUnread: true,
    quoteRequest: 'A neighbor recommended you. Would you come as far as Tannersville?',
  },
  {
    propertyTitle: 'Boulder Bay Chalet',
    cohostKey: 'laurel',
    hoursAgo: 7,
    stage: 'in_talks',
    remindInHours: -1,
    isRevealed: true,
    isUnread: true,
    pitch: { body: 'You’d get an itemized statement on the first of each month, and my cell.' },
    messages: [['owner', 'I’ve revealed the house to you. Could I see a sample statement?']],
  },
  {
    propertyTitle: 'Evergreen Hideaway',
    cohostKey: 'laurel',
    hoursAgo: 200,
    stage: 'won',
    sharedBy: ['owner', 'cohost'],
    pitch: { status: 'accepted', body: 'Congratulations! We’ll take the midnight messages.' },
    messages: [
      ['owner', 'You’re hired. When can you start?'],
      ['cohost', 'We’ll walk through on Friday and take it from there.'],
    ],
  },
  {
    propertyTitle: 'Fox Den',
    cohostKey: 'laurel',
    hoursAgo: 60,
    stage: 'lost',
    pitch: { status: 'declined', body: 'We register guests at your gate weekly, and love dogs.' },
  },
  {
    propertyTitle: 'The Glass House',
    cohostKey: 'summit',
    hoursAgo: 26,
    stage: 'in_talks',
    pitch: { body: 'We manage thirty homes in the region and would like to add yours.' },
    messages: [
      ['owner', 'Thanks, but we’d prefer a smaller team.'],
      ['cohost', 'Small teams fold. You should sign this week.'],
      ['cohost', 'Following up again. I can stop by the house tomorrow.'],
    ],
    report: { category: 'harassment', note: 'I said no and the messages keep coming.' },
  },
];

/** The exchange that makes the author of each demo review eligible. */
export const REVIEWED_CONVERSATION_MESSAGES = [
  ['owner', 'Hello! Could you tell me a little about how you work?'],
  ['cohost', 'Of course. We start with a walk-through, then agree on a checklist together.'],
  ['owner', 'Is there a minimum term?'],
  ['cohost', 'No, just 30 days’ notice from either side.'],
  ['owner', 'That’s really helpful, thank you.'],
  ['cohost', 'Any time. Just write if anything else comes up.'],
];
