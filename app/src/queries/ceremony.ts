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

export interface CeremonyProps {
  flow: CeremonyFlow;
  state: CeremonyState;
}

/** The most recent flow of each session. Review starts a flow and the ceremony screen continues it. */
const latestFlows = new WeakMap<ApiClient, { key: string; flow: CeremonyFlow }>();

export function hasOpenedFlow(api: ApiClient): boolean {
  return latestFlows.has(api);
}

export function getAccountPrefix(userId: string): string {
  return `ceremony/${userId}/`;
}

export function useFlowOpener(): (entry: Entry) => CeremonyFlow {
  const { crypto, passkeys, secrets, unlock } = useServices();
  const { api } = useSession();
  const { user, storage } = useAccount();
  const language = useLanguage();

  return (entry) => {
    const entryId = 'agreementId' in entry ? entry.agreementId : entry.linkToken.slice(0, 8);
    const storagePrefix = `${getAccountPrefix(user.id)}${entryId}/`;
    const key = storagePrefix + language;
    const cached = latestFlows.get(api);
    if (cached?.key === key) return cached.flow;
    const flow = createCeremony({
      api,
      entry,
      storage: ceremonyStorage(storagePrefix, storage, secrets),
      language: () => language,
      now: () => Date.now(),
      sha256: crypto.sha256,
      deflate: zlibSync,
      getPasskey: passkeys.get,
      unlock: unlock && (() => unlock(ceremonyWords[language].unlockReason)),
    });
    latestFlows.set(api, { key, flow });
    return flow;
  };
}

export function useCeremony(entry: Entry): CeremonyProps {
  const openFlow = useFlowOpener();
  const [flow] = useState(() => openFlow(entry));
  useEffect(() => {
    if (!flow.getState().isRestored) void flow.resume();
  }, [flow]);
  return { flow, state: useSyncExternalStore(flow.subscribe, flow.getState) };
}

/** Turns a step's problem back into a rejection, which is what a mutation waits for. */
export async function throwOnStepError(flow: CeremonyFlow, step: Promise<boolean>): Promise<void> {
  await step;
  const { problem } = flow.getState();
  if (problem) throw problem;
}
