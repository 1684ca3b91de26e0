import { stageOf } from '@handfast/core/ceremony/state';
import { isRefusal, Refusal } from '@handfast/core/errors';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Pending } from '@/components/states';
import { useRefreshAgreement } from '@/queries/agreement';
import { useCeremony } from '@/queries/ceremony';
import { CodeStep, NewCodeStep } from './code-step';
import { ConfirmStep } from './confirm-step';
import { PasskeyStep, UnlockStep } from './device-steps';
import { DrawStep } from './draw-step';
import { ReceiptScreen } from './receipt-screen';
import { BlockedScreen } from './blocked-screen';

/** Only Review starts a ceremony. The agreement is refetched because a change to it may have ended this one. */
function RedirectToReview({ agreementId }: { agreementId: string }): ReactNode {
  const refreshAgreement = useRefreshAgreement();
  useFocusEffect(
    useCallback(() => {
      void refreshAgreement(agreementId);
      router.dismissTo(`/agreements/${agreementId}/review`);
    }, [agreementId, refreshAgreement]),
  );
  return null;
}

/** iOS would treat a rightward stroke as a swipe back. Both nested stacks have their own gesture recognizer. */
function useDisableSwipeBack(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const setGestureEnabled = (gestureEnabled: boolean): void => {
        navigation.setOptions({ gestureEnabled });
        navigation.getParent()?.setOptions({ gestureEnabled });
      };
      setGestureEnabled(false);
      return () => setGestureEnabled(true);
    }, [navigation]),
  );
}

export function CeremonyScreen({ agreementId }: { agreementId: string }): ReactNode {
  useDisableSwipeBack();
  const ceremony = useCeremony({ agreementId });
  const { flow, state } = ceremony;
  const { receipt, reviewed, view, problem } = state;
  const stage = stageOf(state);

  if (stage === 'loading') {
    return (
      <Screen>
        <Pending query={{ error: problem, refetch: flow.resume }} />
      </Screen>
    );
  }
  if (receipt) return <ReceiptScreen receipt={receipt} wasAlreadySigned={state.wasAlreadySigned} />;
  if (!reviewed || stage === 'review') return <RedirectToReview agreementId={agreementId} />;
  if (view?.blocked) return <BlockedScreen reason={new Refusal(view.blocked)} onLeave={flow.backToReview} />;
  if (isRefusal(problem, 'not_found', 'link_revoked', 'link_corrected'))
    return <BlockedScreen reason={problem} onLeave={flow.backToReview} />;
  if (stage === 'otp') return <CodeStep {...ceremony} />;
  if (!view) return <NewCodeStep {...ceremony} />;
  if (stage === 'passkey') return <PasskeyStep {...ceremony} view={view} />;
  if (stage === 'device_auth') return <UnlockStep {...ceremony} view={view} />;
  return stage === 'drawn' ? (
    <DrawStep {...ceremony} view={view} />
  ) : (
    <ConfirmStep {...ceremony} view={view} />
  );
}
