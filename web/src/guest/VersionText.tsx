import type { ApiClient } from '@handfast/core/api/client';
import { loadComparisons, type ComparisonRequest } from '@handfast/core/review/comparisons';
import { review } from '@handfast/core/lang/review';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { useWords } from '../ui/language';
import { Segments } from '../ui/Segments';
import { useLoaded } from '../ui/use-loaded';
import { AgreementBody, OtherChanges } from './AgreementBody';

interface Props extends ComparisonRequest {
  reader: ApiClient;
}

/** The frozen text, plain or with its changes. Someone who signed an earlier version starts on the changes. */
export function VersionText(props: Props): VNode {
  const { reader, version, signedVersion } = props;
  const messages = useWords(review);
  // A version never changes, so its comparisons load once however often the agreement is refreshed.
  const [load] = useState(() => () => loadComparisons(reader, props));
  const { value: diffs = [], error, reload } = useLoaded(load);
  const [tabIndex, setTabIndex] = useState(signedVersion ? 1 : 0);
  const [baseVersion, setBaseVersion] = useState<number>();
  const diff = diffs.find(({ from }) => from === baseVersion) ?? diffs[0];
  const otherDiff = diffs.find((candidate) => candidate !== diff);
  const visibleDiff = tabIndex === 1 ? diff : undefined;
  return (
    <>
      {!!error && (
        <Button look="tinted" onPress={reload}>
          {messages.loadChanges}
        </Button>
      )}
      {diff && (
        <Segments
          labels={[messages.text, messages.withChanges(diff.changeCount)]}
          chosen={tabIndex}
          onChoose={setTabIndex}
        />
      )}
      {visibleDiff && (
        <div class="diff-base hint">
          <p role="status">
            {visibleDiff.from === signedVersion ? messages.sinceSigned : messages.since(visibleDiff.from)}
          </p>
          {otherDiff && (
            <Button look="plain" onPress={() => setBaseVersion(otherDiff.from)}>
              {messages.compareWith(otherDiff.from)}
            </Button>
          )}
        </div>
      )}
      {visibleDiff && <OtherChanges diff={visibleDiff} />}
      <AgreementBody body={visibleDiff?.body ?? version.body} />
    </>
  );
}
