export const HELP_TOPICS = [
  {
    title: 'For owners',
    entries: [
      {
        question: 'What does Pinekey cost?',
        answer:
          'Nothing. Posting, searching and messaging are free, and we take no commission. You agree on a fee with your co-host and pay them directly.',
      },
      {
        question: 'Where does Pinekey work?',
        answer:
          'In Monroe, Carbon, Pike and Wayne counties, Pennsylvania. A property must be in one of the four. You can live anywhere.',
      },
      {
        question: 'Can I look without my manager knowing?',
        answer:
          'Before you publish, turn on private search and hide the property from your manager. If they aren’t listed yet, hide it from co-hosts who join later. Show only the county, and keep telling details out of your brief: someone who knows the house well might recognize its description.',
      },
      {
        question: 'What happens when I reveal my property?',
        answer:
          'That one co-host sees the whole property, including its address, photos and figures, and your name. You can end the reveal at any time, and revealing to someone else ends it too.',
      },
      {
        question: 'What does accepting a pitch do?',
        answer:
          'It marks your property as matched and closes its other open pitches. It isn’t a contract, and it doesn’t reveal your property or share your contact details.',
      },
      {
        question: 'When can I leave a review?',
        answer:
          'Once you and the co-host have each typed a message in a conversation. You can review each co-host once, and it appears after our team approves it.',
      },
    ],
  },
  {
    title: 'For co-hosts',
    entries: [
      {
        question: 'Why can’t I see owners yet?',
        answer:
          'A person on our team approves each profile first. Submit yours under Account, and we’ll tell you when it’s live or what needs changing.',
      },
      {
        question: 'How is a lead’s fit worked out?',
        answer:
          'Out of 100: 40 for serving the town, up to 40 for offering the services needed, 10 for having an opening and 10 for verified insurance.',
      },
      {
        question: 'How is search ordered?',
        answer:
          'Co-hosts with an opening come first, then by rating, weighted by the number of reviews. Nobody can pay to move up.',
      },
    ],
  },
  {
    title: 'For everyone',
    entries: [
      {
        question: 'Who sees my e-mail and phone?',
        answer:
          'Another member sees them only in a conversation where you have both turned on contact sharing. Either of you can turn it off again.',
      },
      {
        question: 'How do I report or block someone?',
        answer:
          'Open the menu on their profile, property, review or conversation. A person on our team reads every report. If you’re in danger, call 911.',
      },
      {
        question: 'What if I have no signal?',
        answer:
          'You can read what you loaded before. Messages and edits wait on your device and send when you reconnect. Publishing, privacy changes, blocking, accepting a pitch and deleting need a connection, so you always know they took effect.',
      },
    ],
  },
];
