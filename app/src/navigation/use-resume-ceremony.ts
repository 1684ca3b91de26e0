import { isStep, stageOf } from '@handfast/core/ceremony/state';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/services';
import { useAccount, useSession } from '@/contexts/session';
import { getAccountPrefix, hasOpenedFlow, useFlowOpener } from '@/queries/ceremony';
import { CEREMONY_SECRET } from '@/queries/ceremony-storage';

/** Reopens a ceremony that was in progress when the system ended the app, e.g. while the user read the code. */
export function useResumeCeremonyOnLaunch(): void {
  const { secrets } = useServices();
  const { api } = useSession();
  const { user } = useAccount();
  const openFlow = useFlowOpener();
  const navigation = useNavigation();

  const resumeCeremony = useEffectEvent(async () => {
    const storedValue = await secrets.getItem(CEREMONY_SECRET);
    const agreementId = storedValue?.match(`^${getAccountPrefix(user.id)}([\\da-f-]{36})/`)?.[1];
    if (!agreementId || hasOpenedFlow(api) || !navigation.isFocused()) return;
    const flow = openFlow({ agreementId });
    await flow.resume();
    if (isStep(stageOf(flow.getState())) && navigation.isFocused())
      router.push(`/agreements/${agreementId}/sign`);
  });
  useEffect(() => void resumeCeremony(), []);
}
