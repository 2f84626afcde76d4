export const ProfileStepId = {
  BUSINESS: 'business',
  TOWNS: 'towns',
  WORK: 'work',
  SPECIALTIES: 'specialties',
  INSURANCE: 'insurance',
};

/** `fields` are those of UpdateProfileDto. `reviewNote` is shown to an approved co-host. */
export const PROFILE_STEPS = [
  {
    id: ProfileStepId.BUSINESS,
    name: 'Business',
    icon: 'storefront-outline',
    outline: 'Name, logo and experience',
    title: 'Introduce your business',
    description: 'This is the first thing owners see.',
    reviewNote: 'A new name, logo or description waits for our team. Experience updates at once.',
    fields: ['businessName', 'logoPhotoId', 'experienceYears', 'about'],
  },
  {
    id: ProfileStepId.TOWNS,
    name: 'Towns',
    icon: 'location-outline',
    outline: 'Where you work',
    title: 'Where do you work?',
    description: 'Owners in these towns will find you.',
    reviewNote: 'Your towns and your leads update as soon as you save.',
    fields: ['townIds'],
  },
  {
    id: ProfileStepId.WORK,
    name: 'Work and fees',
    icon: 'cash-outline',
    outline: 'Services, fee and openings',
    title: 'Your work and fees',
    description: 'Pinekey takes no commission.',
    reviewNote: 'Services, fee and openings update as soon as you save.',
    fields: ['services', 'feeModel', 'feeValue', 'capacityCurrent', 'capacityMax'],
  },
  {
    id: ProfileStepId.SPECIALTIES,
    name: 'Specialties and portfolio',
    icon: 'images-outline',
    outline: 'Optional: skills, photos and ratings',
    title: 'What sets you apart?',
    description: 'All optional. You can add these later.',
    reviewNote:
      'Specialties and photos wait for our team. If you change your rating, it shows as “reported” until we check it.',
    fields: ['specialties', 'portfolio', 'publicRating'],
  },
  {
    id: ProfileStepId.INSURANCE,
    name: 'Insurance and references',
    icon: 'shield-checkmark-outline',
    outline: 'Optional: earns owners’ trust',
    title: 'Earn owners’ trust',
    description: 'All optional. You can add these later.',
    reviewNote:
      'References wait for our team. A new certificate or date shows as not checked until we confirm it.',
    fields: ['insurance', 'references'],
  },
];

export const findProfileStep = (stepId) => PROFILE_STEPS.find((step) => step.id === stepId);

/** The users' words for each value that `missingFields` can hold. */
export const REQUIRED_FIELD_LABELS = {
  businessName: 'business name',
  experienceYears: 'years of experience',
  townIds: 'towns',
  services: 'services',
  feeModel: 'fee',
  feeValue: 'fee',
  capacityCurrent: 'number of homes',
  capacityMax: 'number of homes',
};
