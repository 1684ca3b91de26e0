import { applyDueDeadlines } from '@handfast/core/agreement/lifecycle';
import { createClient } from '@handfast/core/api/client';
import { parseInput } from '@handfast/core/api/requests';
import { ROUTES, type Operation } from '@handfast/core/api/routes';
import { refuse, type ErrorCode } from '@handfast/core/errors';
import { LIFETIME } from '@handfast/core/limits';
import type { Backend } from '../scenarios/backend';
import { accountHandlers } from './accounts';
import { agreementHandlers } from './agreements';
import { requireEligibleAccount, type Handlers } from './callers';
import { evidenceHandlers } from './evidence';
import { signingHandlers } from './signing';
import { Store } from './store';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...agreementHandlers,
  ...signingHandlers,
  ...evidenceHandlers,
};

interface MemoryApi extends Backend {
  /** A delay of 15 seconds or more ends in a time-out, as it does over HTTP. */
  network: { offline: boolean; delay: number };
  /** Fails the next call of `operation`. If `when` is 'after', the call takes effect and only its response is lost. */
  failNext(operation: Operation, code: ErrorCode, when?: 'before' | 'after'): void;
}

function callHandler<N extends Operation>(store: Store, operation: N, input: object, token: string): unknown {
  if (ROUTES[operation][2] === 'eligible') requireEligibleAccount(store, token);
  return HANDLERS[operation](store, parseInput(operation, input), token);
}

/** The `ApiClient` with no server: core's own rules over maps. */
export function createMemoryApi(): MemoryApi {
  const store = new Store();
  const network = { offline: false, delay: 0 };
  const failures = new Map<Operation, { code: ErrorCode; when: 'before' | 'after' }>();

  const api = createClient(async (operation, input, token) => {
    const { offline, delay } = network;
    if (offline) refuse('offline');
    if (delay > 0) await new Promise((done) => setTimeout(done, Math.min(delay, LIFETIME.call)));
    if (delay >= LIFETIME.call) refuse('timeout');
    const failure = failures.get(operation);
    failures.delete(operation);
    if (failure?.when === 'before') refuse(failure.code);
    const output = await callHandler(store, operation, input, token ?? '');
    if (failure) refuse(failure.code);
    // A deep copy, so that callers cannot mutate the store.
    return operation === 'exportFile' ? output : (JSON.parse(JSON.stringify(output)) as unknown);
  });

  return {
    api,
    network,
    mailbox: store.mailbox,
    failNext: (operation, code, when = 'before') => void failures.set(operation, { code, when }),
    waitForJobs: async () => undefined,
    async advanceClock(milliseconds) {
      store.clockOffset += milliseconds;
      for (const id of store.agreements.keys()) store.applyChange(id, applyDueDeadlines);
    },
  };
}
