import { getStepProgress } from '@handfast/core/ceremony/state';
import { formatCeremonyError } from '@handfast/core/ceremony/describe-ceremony';
import { isTransient } from '@handfast/core/api/transient';
import { shortHash } from '@handfast/core/evidence/format-hash';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { ProgressBars } from '@/components/progress-bars';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { useAndroidBack } from '@/navigation/use-android-back';
import type { CeremonyProps } from '@/queries/ceremony';
import { font } from '@/theme';

interface StepScreenProps extends CeremonyProps {
  /** The primary button, with `state.problem` above it. A step without `action` shows its own errors. */
  action?: { label: string; onPress(): void };
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The layout of every step: progress, the version being signed, and a confirmation before cancelling. */
export function StepScreen({ flow, state, action, secondaryAction, children }: StepScreenProps): ReactNode {
  const language = useLanguage();
  const messages = signing[language];
  const [isCancelSheetOpen, setCancelSheetOpen] = useState(false);
  const { stepNumber, stepCount } = getStepProgress(state, flow.surface);
  const { reviewed, problem, busy } = state;

  useAndroidBack(useCallback(() => setCancelSheetOpen(true), []));

  const footer = action && (
    <>
      {problem && (
        <Notice alert tone="danger" icon="alert-circle" message={formatCeremonyError(problem, language)} />
      )}
      <Button
        label={isTransient(problem) ? messages.retry : action.label}
        busy={busy}
        disabled={state.isConfirmDisabled}
        onPress={action.onPress}
      />
      {secondaryAction}
    </>
  );
  return (
    <Screen
      title={messages.step(stepNumber, stepCount)}
      leading={<RoundButton icon="close" label={messages.cancel} onPress={() => setCancelSheetOpen(true)} />}
      pinned={<ProgressBars current total={stepCount} done={stepNumber - 1} />}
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
      <Sheet onClose={() => setCancelSheetOpen(false)}>
        {isCancelSheetOpen && (
          <ConfirmPage
            danger
            title={messages.cancelTitle}
            message={messages.cancelText}
            confirm={messages.cancelConfirm}
            decline={messages.cancelKeep}
            action={{ mutate: flow.cancel, isPending: busy }}
          />
        )}
      </Sheet>
    </Screen>
  );
}
