import { UpdateProfileLimits } from '../../generated/api-limits';
import { countOpenings } from '../cohost/formatCohost';
import { formatCount } from '../formatText';

export function getCapacityMaxLimits(capacityCurrent) {
  const limits = UpdateProfileLimits.capacityMax;
  return capacityCurrent > limits.minimum ? { ...limits, minimum: capacityCurrent } : limits;
}

export function describeOpenings(capacity) {
  if (!Object.values(capacity).every(Number.isInteger)) {
    return 'Count the homes you have now, too.';
  }
  const openingCount = countOpenings(capacity);
  return openingCount > 0
    ? `Owners will see ${formatCount(openingCount, 'opening')}.`
    : 'Owners will see that you’re fully booked.';
}
