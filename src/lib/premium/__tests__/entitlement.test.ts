import { millisecondsInDay } from 'date-fns/constants';

import { applyStoreResponse, FREE_ENTITLEMENT, hasPremium } from '../entitlement';

const YEARLY = { isPremium: true, source: 'yearly', expiresAt: 500, checkedAt: 1000 };

describe('hasPremium', () => {
  test('is true exactly 7 days after checkedAt, also past expiresAt', () => {
    expect(hasPremium(YEARLY, 1000 + 7 * millisecondsInDay)).toBe(true);
  });

  test('is false 1 ms later', () => {
    expect(hasPremium(YEARLY, 1001 + 7 * millisecondsInDay)).toBe(false);
  });

  test.each([null, { ...FREE_ENTITLEMENT, checkedAt: 1000 }])('is false for %j', (cached) => {
    expect(hasPremium(cached, 1000)).toBe(false);
  });
});

describe('applyStoreResponse', () => {
  const buildFreeResponse = (checkedAt) => ({ ...FREE_ENTITLEMENT, checkedAt });

  test('a newer response replaces the cache', () => {
    expect(applyStoreResponse(YEARLY, buildFreeResponse(2000), 2000)).toEqual(
      buildFreeResponse(2000),
    );
  });

  test('a response requested before the cached one is ignored', () => {
    expect(applyStoreResponse(YEARLY, buildFreeResponse(999), 2000)).toBe(YEARLY);
  });

  test('a response replaces the cache after the clock is set back', () => {
    expect(applyStoreResponse(YEARLY, buildFreeResponse(10), 20)).toEqual(buildFreeResponse(10));
  });

  test('a free response creates no cache', () => {
    expect(applyStoreResponse(null, buildFreeResponse(2000), 2000)).toBeNull();
  });
});
