/**
 * A ThrottlerStorage with one counter per key, in this process's memory. The library's default
 * storage scans all of a key's hits on each request, so its cost grows with the limit.
 * All keys share one window, so every throttler must have the same `ttl`.
 */
export class FixedWindowStorage {
  hitCountByKey = new Map();
  windowEndTime = 0;

  async increment(key, ttl, limit) {
    const now = Date.now();
    if (now >= this.windowEndTime) {
      this.hitCountByKey.clear();
      this.windowEndTime = now + ttl;
    }

    const totalHits = (this.hitCountByKey.get(key) ?? 0) + 1;
    this.hitCountByKey.set(key, totalHits);
    const remainingSeconds = Math.ceil((this.windowEndTime - now) / 1000);
    return {
      totalHits,
      isBlocked: totalHits > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }
}
