import { formatTimeOrDate } from '../../src/utils/formatDate';

describe('formatTimeOrDate', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 15) }));

  it.each([
    [new Date(2027, 0, 9, 9, 5), '9:05 AM'],
    [new Date(2026, 11, 28), 'Dec 28'],
    [new Date(2026, 0, 20), 'Jan 20, 2026'],
  ])('formats date=%s as %s', (date, expectedText) => {
    expect(formatTimeOrDate(date)).toBe(expectedText);
  });
});
