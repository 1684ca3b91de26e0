import { createClient, type ApiClient } from '@handfast/core/api/client';

type Observer = (outcome: { error: unknown; token: string | null }) => void;

/** The same client, which also tells `observer` how each call ended. */
export function observeClient(api: ApiClient, observer: Observer): ApiClient {
  return createClient(async (operation, input, token) => {
    const call = (token ? api.as(token) : api)[operation] as (input: object) => Promise<unknown>;
    try {
      const answer = await call(input);
      observer({ error: null, token });
      return answer;
    } catch (error) {
      observer({ error, token });
      throw error;
    }
  });
}
