import type { ApiClient } from '@handfast/core/api/client';
import { createCeremony } from '@handfast/core/ceremony/flow';
import type { CeremonyFlow, CeremonyServices } from '@handfast/core/ceremony/flow-types';
import type { CeremonyState } from '@handfast/core/ceremony/state';
import { zlibSync } from 'fflate';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useLanguage } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { useAccount, useSession } from '@/contexts/session';
import { ceremonyWords } from '@/lang/ceremony';
import { ceremonyStorage } from './ceremony-storage';

type Entry = CeremonyServices['entry'];

export interface Ceremony {
  flow: CeremonyFlow;
  state: CeremonyState;
}

/** Review begins a ceremony and another screen carries it on, so each sign-in holds on to its latest. */
const latest = new WeakMap<ApiClient, { key: string; flow: CeremonyFlow }>();

export function useFlowOpener(entry: Entry): () => CeremonyFlow {
  const { crypto, passkeys, secrets, unlock } = useServices();
  const { api } = useSession();
  const { user, storage } = useAccount();
  const language = useLanguage();
  const name = `ceremony/${user.id}/${'agreementId' in entry ? entry.agreementId : entry.linkToken.slice(0, 8)}/`;
  const key = name + language;

  return () => {
    const held = latest.get(api);
    if (held?.key === key) return held.flow;
    const flow = createCeremony({
      api,
      entry,
      storage: ceremonyStorage(name, storage, secrets),
      language: () => language,
      now: () => Date.now(),
      sha256: crypto.sha256,
      deflate: zlibSync,
      getPasskey: passkeys.get,
      unlock: unlock && (() => unlock(ceremonyWords[language].unlockReason)),
    });
    latest.set(api, { key, flow });
    return flow;
  };
}

export function useCeremony(entry: Entry): Ceremony {
  const [flow] = useState(useFlowOpener(entry));
  useEffect(() => {
    if (!flow.getState().ready) void flow.resume();
  }, [flow]);
  return { flow, state: useSyncExternalStore(flow.subscribe, flow.getState) };
}

/** Turns a step's problem back into a rejection, which is what a mutation waits for. */
export async function orReject(flow: CeremonyFlow, step: Promise<boolean>): Promise<void> {
  await step;
  const { problem } = flow.getState();
  if (problem) throw problem;
}
