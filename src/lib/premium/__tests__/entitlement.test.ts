import { applyStoreAnswer, FREE_ENTITLEMENT, hasPremium } from '../entitlement';

const SEVEN_DAYS_MS = 7 * 24 * 3_600_000;
const YEARLY = { isPremium: true, source: 'yearly', expiresAt: 500, checkedAt: 1000 };

describe('hasPremium', () => {
  test('is true exactly 7 days after checkedAt, also past expiresAt', () => {
    expect(hasPremium(YEARLY, 1000 + SEVEN_DAYS_MS)).toBe(true);
  });

  test('is false 1 ms later', () => {
    expect(hasPremium(YEARLY, 1001 + SEVEN_DAYS_MS)).toBe(false);
  });

  test.each([null, { ...FREE_ENTITLEMENT, checkedAt: 1000 }])('is false for %j', (cached) => {
    expect(hasPremium(cached, 1000)).toBe(false);
  });
});

describe('applyStoreAnswer', () => {
  const buildFreeAnswer = (checkedAt) => ({ ...FREE_ENTITLEMENT, checkedAt });

  test('a newer answer replaces the cache', () => {
    expect(applyStoreAnswer(YEARLY, buildFreeAnswer(2000), 2000)).toEqual(buildFreeAnswer(2000));
  });

  test('an answer requested before the cached one is ignored', () => {
    expect(applyStoreAnswer(YEARLY, buildFreeAnswer(999), 2000)).toBe(YEARLY);
  });

  test('an answer replaces the cache after the clock is set back', () => {
    expect(applyStoreAnswer(YEARLY, buildFreeAnswer(10), 20)).toEqual(buildFreeAnswer(10));
  });

  test('a free answer creates no cache', () => {
    expect(applyStoreAnswer(null, buildFreeAnswer(2000), 2000)).toBeNull();
  });
});
