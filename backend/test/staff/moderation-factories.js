import { createOwner, createUnclaimedProperty } from '../factories';
import { insertRow } from '../support/database';

/** Returns a pending claim's row with its `property` and `claimant`. */
export async function createClaim({ property, claimant, ...overrides } = {}) {
  const parties = {
    property: property ?? (await createUnclaimedProperty()),
    claimant: claimant ?? (await createOwner()),
  };
  const claim = await insertRow('claims', {
    propertyId: parties.property.id,
    claimantId: parties.claimant.userId,
    note: 'The deed is in my name.',
    ...overrides,
  });
  return { ...claim, ...parties };
}

/** Returns a pending report's row with its `reporter`. */
export async function createReport(targetType, target, { reporter, ...overrides } = {}) {
  const account = reporter ?? (await createOwner());
  const report = await insertRow('reports', {
    reporterId: account.userId,
    targetType,
    targetId: target.id,
    category: 'spam',
    ...overrides,
  });
  return { ...report, reporter: account };
}
