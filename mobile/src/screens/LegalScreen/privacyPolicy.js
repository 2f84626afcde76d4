export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary:
    'Pinekey keeps what it needs to introduce owners and co-hosts. It has no ads or analytics, and never reads your device’s location or contacts.',
  sections: [
    {
      heading: 'What we keep',
      bulletPoints: [
        'Your e-mail, name, roles and settings, and your phone number if you add it.',
        'An account identifier from Apple or Google, if you sign in with them.',
        'What you add: properties, photos, a co-host profile, claims, pitches, messages, reminders, reviews, reports and blocks. We strip location and camera data from photos.',
      ],
    },
    {
      heading: 'Who sees a property',
      bulletPoints: [
        'Visitors, other owners and unapproved co-hosts see only counts.',
        'Approved co-hosts see a published property’s size, tier, brief, services, town or county, and rounded revenue and occupancy.',
        'Unless the search is private, they also see its title, photos and listing link, and your first name.',
        'A co-host you hide it from, or block, sees none of it.',
        'The one co-host you reveal it to sees the whole property and your name, but not who it’s hidden from.',
      ],
    },
    {
      heading: 'Who sees the rest',
      bulletPoints: [
        'Approved co-host profiles and reviews are public. Insurance certificates and reference contacts are seen only by that co-host and our team.',
        'A review shows your first name, last initial and the month. If you have a private property when you write it, it’s signed “Owner in the Poconos”.',
        'Your e-mail and phone show in a conversation only while you both choose to share.',
        'Our team can see account details, properties and profiles, private ones included. They can open a conversation only once it’s reported.',
      ],
    },
    {
      heading: 'What we can’t promise',
      bulletPoints: [
        'Someone who knows your house may recognize it from its size, area or brief, and co-hosts may talk to each other.',
        'Hiding applies to the profiles you pick, not to their colleagues or a second account.',
        'We check a private brief for your name and address, but never filter messages.',
        'Ending a reveal or contact sharing can’t take back what someone has already seen or saved.',
        'Blocking a co-host or deleting your account ends all your conversations with that co-host at once, so they may guess that those properties share an owner.',
        'Messages aren’t end-to-end encrypted. They’re stored on our server.',
      ],
    },
    {
      heading: 'Other services',
      text: 'An e-mail provider delivers sign-in codes and updates you haven’t read. In the phone app, Apple or Google draws the map and learns which area it shows. If you sign in with Apple or Google, they know that you use Pinekey.',
    },
    {
      heading: 'On your device',
      text: 'Pinekey saves recent lists, drafts and unsent items so it works offline, and signing out clears them. A co-host’s app doesn’t save revealed properties, and nobody’s saves shared contact details. Alerts never name a person or a property.',
    },
    {
      heading: 'How long we keep it',
      bulletPoints: [
        'Notifications are deleted after 30 days, and a sign-in ends after 30 days without use.',
        'Deleting a property erases its details and photos. Its conversations stay, read-only.',
        'Deleting your account erases your details, properties, profile, photos and reviews, and the text of your messages and pitches. Other people keep what they wrote to you. Pitch fees and the dates of our team’s decisions stay, without your name.',
      ],
    },
  ],
};
