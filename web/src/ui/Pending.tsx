import { getGuestErrorMessage } from '@handfast/core/lang/errors';
import type { VNode } from 'preact';
import { site } from '../lang/site';
import { Button } from './Button';
import { Hero } from './Heading';
import { useLanguage } from './language';

/** Stands in for a screen that is still loading, or that failed to. */
export function Pending({ error, onRetry }: { error: unknown; onRetry: () => unknown }): VNode {
  const language = useLanguage();
  const messages = site[language];
  if (!error) return <div class="loading spinner" role="progressbar" aria-label={messages.loading} />;
  return (
    <>
      <Hero
        icon="alert-circle"
        tone="warning"
        title={messages.failed}
        text={getGuestErrorMessage(error, language)}
      />
      <div class="actions">
        <Button onPress={onRetry}>{messages.retry}</Button>
      </div>
    </>
  );
}
