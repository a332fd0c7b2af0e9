import { openRepository } from '@/store/persistence/repository';

/** Gives the user a lifetime purchase before the app starts. */
export async function grantPremium(services) {
  const { repository } = await openRepository(services.storage);
  await repository.saveEntitlement({
    isPremium: true,
    source: 'lifetime',
    expiresAt: null,
    checkedAt: services.clock.now(),
  });
}
