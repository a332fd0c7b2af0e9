import { FREE_ENTITLEMENT } from '../entitlement';
import { deriveEntitlement } from '../store-purchases';

function buildPurchase(plan, fields) {
  return {
    productId: `app.awhile.premium.${plan}`,
    isPending: false,
    isFamilyShared: false,
    ...fields,
  };
}

test.each(['monthly', 'yearly', 'lifetime'])('a %s purchase grants that source', (source) => {
  expect(deriveEntitlement([buildPurchase(source)])).toEqual({
    isPremium: true,
    source,
    expiresAt: null,
  });
});

test.each([
  ['no purchase', []],
  ['a pending purchase', [buildPurchase('yearly', { isPending: true })]],
  ['an unknown product', [buildPurchase('weekly')]],
])('%s grants nothing', (_, purchases) => {
  expect(deriveEntitlement(purchases)).toEqual(FREE_ENTITLEMENT);
});

test('a shared purchase has the source family', () => {
  expect(deriveEntitlement([buildPurchase('yearly', { isFamilyShared: true })]).source).toBe(
    'family',
  );
});

test('lifetime precedes a subscription', () => {
  expect(deriveEntitlement([buildPurchase('monthly'), buildPurchase('lifetime')]).source).toBe(
    'lifetime',
  );
});

test("the user's own subscription precedes a longer shared one", () => {
  const purchases = [buildPurchase('yearly', { isFamilyShared: true }), buildPurchase('monthly')];

  expect(deriveEntitlement(purchases).source).toBe('monthly');
});

test('a fractional expiresAt is rounded, because the stored format takes an integer', () => {
  expect(deriveEntitlement([buildPurchase('yearly', { expiresAt: 1000.6 })]).expiresAt).toBe(1001);
});
