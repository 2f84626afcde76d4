import { buildCohostSummary, buildFixture } from '../support/fixtures';

export const buildReceivedPitch = (overrides) =>
  buildFixture('ReceivedPitchDto', {
    body: 'We live ten minutes away.',
    services: ['cleaning', 'guest_comms'],
    feeModel: 'percent',
    feeValue: 18,
    availableFrom: '2020-01-01',
    status: 'read',
    isOpen: true,
    availableActions: ['declined', 'accepted'],
    cohost: buildCohostSummary(),
    isCohostListed: true,
    estimatedYearlyCost: 11_520,
    ...overrides,
  });

export const buildFlatPitch = (overrides) =>
  buildReceivedPitch({
    cohost: buildCohostSummary({ businessName: 'Twin Pines' }),
    services: ['cleaning'],
    feeModel: 'flat',
    feeValue: 650,
    estimatedYearlyCost: 7_800,
    isLowestCost: true,
    ...overrides,
  });
