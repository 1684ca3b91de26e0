import { progressOf } from '@handfast/core/ceremony/state';
import { explainProblem } from '@handfast/core/ceremony/summary';
import { isTransient } from '@handfast/core/api/transient';
import { shortHash } from '@handfast/core/evidence/show-hash';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { ProgressBars } from '@/components/progress-bars';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import type { Ceremony } from '@/queries/ceremony';
import { font } from '@/theme';

interface StepScreenProps extends Ceremony {
  /** The step's one button, above which its problem shows. A step without one shows its own. */
  action?: { label: string; onPress(): void };
  alternative?: ReactNode;
  children: ReactNode;
}

/** The frame of every step: where it stands, what is being signed, and the way out. */
export function StepScreen({ flow, state, action, alternative, children }: StepScreenProps): ReactNode {
  const language = useLanguage();
  const words = signing[language];
  const [leaving, setLeaving] = useState(false);
  const { number, bars } = progressOf(state, flow.surface);
  const { reviewed, problem, busy } = state;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setLeaving(true);
        return true;
      });
      return () => back.remove();
    }, []),
  );

  const footer = action && (
    <>
      {problem && (
        <Notice alert tone="danger" icon="alert-circle" message={explainProblem(problem, language)} />
      )}
      <Button
        label={isTransient(problem) ? words.retry : action.label}
        busy={busy}
        onPress={action.onPress}
      />
      {alternative}
    </>
  );
  return (
    <Screen
      title={words.step(number, bars.length)}
      leading={<RoundButton icon="close" label={words.cancel} onPress={() => setLeaving(true)} />}
      pinned={<ProgressBars current total={bars.length} done={number - 1} />}
      footer={footer}
    >
      {reviewed && (
        <Text variant="caption" color="muted" center>
          {reviewed.title} · {review[language].version(reviewed.number)} ·{' '}
          <Text variant="caption" color="muted" style={{ fontFamily: font.mono }}>
            {shortHash(reviewed.sha256)}
          </Text>
        </Text>
      )}
      {children}
      <Sheet onClose={() => setLeaving(false)}>
        {leaving && (
          <ConfirmPage
            danger
            title={words.cancelTitle}
            message={words.cancelText}
            confirm={words.cancelConfirm}
            decline={words.cancelKeep}
            action={{ mutate: flow.cancel, isPending: busy }}
          />
        )}
      </Sheet>
    </Screen>
  );
}
