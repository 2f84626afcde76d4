export const HIDDEN_COHOSTS = [
  { propertyTitle: 'Hemlock Lodge', cohostKey: 'summit' },
  { propertyTitle: 'Stargazer Cabin', cohostKey: 'summit' },
  { propertyTitle: 'Heron Point', cohostKey: 'bigLake' },
];

/** Edits to approved profiles that wait for staff, by co-host key. */
export const PENDING_PROFILE_CHANGES = {
  switchback: {
    businessName: 'Switchback Stays & Cabins',
    about:
      'Born and raised in Jim Thorpe. My brother has joined me, so we now look after cabins as well as the old houses in town.',
  },
};

export const CLAIMS = [
  {
    propertyTitle: 'Cedar Cove Chalet',
    claimantName: 'Dana Whitfield',
    note: 'We bought it last fall. The deed is recorded with Carbon County under Whitfield.',
  },
  {
    propertyTitle: 'Cedar Cove Chalet',
    claimantName: 'Tom Becker',
    note: 'This is my family’s house and the rental permit is in my name.',
  },
  {
    propertyTitle: 'Lakeview Landing',
    claimantName: 'Maria Santos',
    note: 'Owned through Santos Lake Holdings LLC. I’m the only member.',
  },
];

export const REPORTS = [
  {
    targetType: 'profile',
    cohostKey: 'nightOwl',
    reporterName: 'Mei Chen',
    category: 'misleading',
    note: 'They list local towns but told me that nobody on the team lives here.',
  },
  {
    targetType: 'card',
    propertyTitle: 'Birch Hollow',
    reporterName: 'Greg Halloran',
    category: 'other',
    note: 'I don’t think this house has a rental permit yet.',
  },
];
