import { createClient, type ApiClient } from '@handfast/core/api/client';
import type { CeremonyFlow } from '@handfast/core/ceremony/flow-types';
import { isAccessLostError } from '@handfast/core/ceremony/session';
import { api } from '../services';

/**
 * Returns a client with the ceremony's `token` that reports a rejected token to `flow`, which then asks for a
 * new code. `useAgreement` handles the failures of `getAgreement`, because it also polls in the background.
 */
export function createGuestClient(token: string, flow: CeremonyFlow): ApiClient {
  const client = api.as(token);
  return createClient(async (operation, input) => {
    try {
      return await client[operation](input as never);
    } catch (error) {
      if (operation !== 'getAgreement' && isAccessLostError(error)) await flow.reportError(error);
      throw error;
    }
  });
}
