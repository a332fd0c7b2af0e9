import { openRepository } from '@/store/persistence/repository';

/** Gives the user Premium from `source`, in the store and in the cache, before the app starts. */
export async function grantPremium(services, source = 'lifetime') {
  services.billing.setEntitlementSource(source);
  const { repository } = await openRepository(services.storage);
  await repository.saveEntitlement({
    ...services.billing.entitlement,
    checkedAt: services.clock.now(),
  });
}
