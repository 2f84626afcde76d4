import { FixedWindowStorage } from '../../src/rate-limits/fixed-window-storage';

const WINDOW_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('FixedWindowStorage', () => {
  it.each([
    [WINDOW_MS - 1, true],
    [WINDOW_MS, false],
  ])('after elapsedMs=%d reports isBlocked=%s', async (elapsedMs, isBlocked) => {
    const storage = new FixedWindowStorage();
    await storage.increment('key', WINDOW_MS, 1);
    jest.advanceTimersByTime(elapsedMs);

    const record = await storage.increment('key', WINDOW_MS, 1);

    expect(record.isBlocked).toBe(isBlocked);
  });
});
