import type { CeremonyFlow } from '@handfast/core/ceremony/flow-types';
import { deadLinkOf, type DeadLink } from '@handfast/core/review/landing';
import { isAccessLostError } from '@handfast/core/ceremony/session';
import { formatCeremonyError } from '@handfast/core/ceremony/describe-ceremony';
import { isRefusal } from '@handfast/core/errors';
import type { VNode } from 'preact';
import { useCallback, useLayoutEffect, useState } from 'preact/hooks';
import { api } from '../services';
import { useLanguage } from '../ui/language';
import { Pending } from '../ui/Pending';
import { useLoaded } from '../ui/use-loaded';
import { AuthenticatedGuest } from './AuthenticatedGuest';
import { CodeStep } from './CodeStep';
import { DeadLinkPage } from './DeadLinkPage';
import { Eligibility } from './Eligibility';
import { LandingPage } from './LandingPage';

/** Takes a guest from their link to the point where they may read. */
export function Guest({ linkToken, flow }: { linkToken: string; flow: CeremonyFlow }): VNode {
  const language = useLanguage();
  const [state, setState] = useState(flow.getState);
  const [disowned, setDisowned] = useState(false);
  const {
    value: landing,
    error,
    reload,
  } = useLoaded(useCallback(() => api.readLink({ linkToken }), [linkToken]));
  const { isRestored, code, token, view, problem } = state;

  useLayoutEffect(() => {
    void flow.resume();
    return flow.subscribe(() => setState(flow.getState()));
  }, [flow]);

  // Reloading the link returns the reason why access ended.
  useLayoutEffect(() => {
    if (isAccessLostError(problem)) void reload();
  }, [problem, reload]);

  const step = { flow, state, errorMessage: problem && formatCeremonyError(problem, language) };
  const onDisowned = (): void => setDisowned(true);
  const renderInvalidLink = (reason: DeadLink): VNode => (
    <DeadLinkPage key={reason} why={reason} linkToken={linkToken} />
  );
  const invalidLinkReason = deadLinkOf(error);

  if (disowned) return renderInvalidLink('link_disowned');
  if (isRefusal(problem, 'under_age')) return renderInvalidLink('link_under_age');
  if (!isRestored) return <Pending error={problem} onRetry={() => Promise.all([flow.resume(), reload()])} />;
  // A ceremony token stays valid after its link has been replaced or has expired.
  if (token && view && view.step !== 'eligibility') {
    return <AuthenticatedGuest {...step} token={token} view={view} onDisowned={onDisowned} />;
  }
  if (invalidLinkReason) return renderInvalidLink(invalidLinkReason);
  if (code) return <CodeStep key={code.ceremonyId} {...step} code={code} />;
  if (!landing) return <Pending error={error} onRetry={reload} />;
  if (view) return <Eligibility {...step} signs={landing.role !== 'viewer'} />;
  return (
    <LandingPage
      {...step}
      landing={landing}
      onDisown={() => api.disownLink({ linkToken }).then(onDisowned)}
    />
  );
}
