import { buildCard, buildFixture } from '../support/fixtures';

export const PRIVATE_CARD = {
  isPrivate: true,
  title: null,
  ownerName: 'Private owner',
  townId: null,
  townOrCounty: 'Pike County',
};

/** `card` holds overrides of the card. */
export function buildLead({ card: cardOverrides, ...overrides } = {}) {
  const card = buildCard(cardOverrides);
  return buildFixture('LeadDto', {
    propertyId: card.propertyId,
    card,
    stage: 'new',
    fitScore: 70,
    fitBreakdown: buildFixture('FitBreakdownDto', {
      townPoints: 40,
      servicePoints: 20,
      capacityPoints: 10,
      sharedServiceCount: 1,
      neededServiceCount: 2,
    }),
    canPitch: true,
    canSetReminder: true,
    ...overrides,
  });
}

export const buildEndedLead = (overrides) =>
  buildFixture('LeadDto', { pitchRefusalReason: 'This search has ended.', ...overrides });

export const buildPitch = (overrides) =>
  buildFixture('PitchDto', {
    services: ['cleaning'],
    feeValue: 18,
    isOpen: true,
    availableActions: ['withdrawn'],
    ...overrides,
  });
