import type { CeremonyStorage } from '@handfast/core/ceremony/store';
import type { Store } from '@/device/store';

/** The secure store cannot be listed, so the latest ceremony has one known key there, which sign-out removes. */
export const CEREMONY_SECRET = 'ceremony';

/** `name` tells this account's ceremony for one agreement from any other. */
export function ceremonyStorage(name: string, plain: Store, secrets: Store): CeremonyStorage {
  async function readSecret(): Promise<string | null> {
    const kept = await secrets.getItem(CEREMONY_SECRET);
    return kept?.startsWith(name) ? kept.slice(name.length) : null;
  }

  return {
    read: (slot) => (slot === 'access' ? readSecret() : plain.getItem(name + slot)),
    async write(slot, value) {
      if (slot !== 'access')
        await (value ? plain.setItem(name + slot, value) : plain.removeItem(name + slot));
      else if (value) await secrets.setItem(CEREMONY_SECRET, name + value);
      else if (await readSecret()) await secrets.removeItem(CEREMONY_SECRET);
    },
  };
}
