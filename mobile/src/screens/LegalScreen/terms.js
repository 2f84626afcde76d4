export const TERMS = {
  title: 'Terms',
  summary:
    'Pinekey introduces short-term rental owners to independent co-hosts in Monroe, Carbon, Pike and Wayne counties, Pennsylvania. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Your agreement is with each other',
      text: 'Pinekey is free for owners, takes no commission and handles no payments. Co-hosts don’t work for us. A pitch is a proposal, and accepting one in the app isn’t a contract. Terms, payment, permits, insurance and taxes are for the two of you to settle.',
    },
    {
      heading: 'What our checks mean',
      bulletPoints: [
        'A person on our team approves each co-host profile, property claim and review before it takes effect.',
        'Insurance is verified when our team has confirmed a certificate, and ratings are checked when our team has verified the co-host. Anything marked “reported” hasn’t been checked.',
        'Approval isn’t a background check or a guarantee of anyone’s work.',
        'Market figures and cost estimates are a guide, not a forecast.',
      ],
    },
    {
      heading: 'The rules',
      bulletPoints: [
        'Post or claim only a property that you own or may act for.',
        'Be truthful in profiles, briefs, pitches and reviews.',
        'Keep revealed properties and shared contact details to yourself. Don’t try to identify a private owner or tell anyone about their search.',
        'No spam, scams or harassment.',
        'Upload only photos that you have the right to use, and list a reference only with their permission.',
      ],
    },
    {
      heading: 'If a rule is broken',
      text: 'Our team may warn you, take down a review, pause a search or suspend a co-host profile, and will give a reason. We never rewrite what you wrote.',
    },
    {
      heading: 'Your content',
      text: 'What you write and upload stays yours. You let us store it and show it as the privacy policy describes. You can delete your account at any time, under Account.',
    },
    {
      heading: 'Data credits',
      text: 'Town names, ZIP codes and map points are adapted from GeoNames (geonames.org), licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0). County outlines and the counties of each ZIP code come from the US Census Bureau.',
    },
  ],
};
