import type { ApiClient } from '@handfast/core/api/client';
import type { VersionView } from '@handfast/core/api/views';
import { loadComparisons } from '@handfast/core/ceremony/comparisons';
import { review } from '@handfast/core/lang/review';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { useWords } from '../ui/language';
import { Segments } from '../ui/Segments';
import { useLoaded } from '../ui/use-loaded';
import { Lines, OtherChanges } from './Lines';

interface Props {
  reader: ApiClient;
  version: VersionView;
  signedVersion: number | null;
}

/** The frozen text, plain or with its changes. Someone who signed an earlier version starts on the changes. */
export function VersionText({ reader, version, signedVersion }: Props): VNode {
  const t = useWords(review);
  // A version never changes, so its comparisons load once however often the agreement is refreshed.
  const [load] = useState(() => () => loadComparisons(reader, version, signedVersion));
  const { value: diffs = [], error, reload } = useLoaded(load);
  const [tab, setTab] = useState(signedVersion ? 1 : 0);
  const [start, setStart] = useState(0);
  const diff = diffs[start];
  const starts = diffs.map(({ from }) => (from === signedVersion ? t.sinceSigned : t.since(from)));
  const shown = tab === 1 ? diff : undefined;
  return (
    <>
      {!!error && (
        <Button look="tinted" onPress={reload}>
          {t.loadChanges}
        </Button>
      )}
      {diff && <Segments labels={[t.text, t.withChanges(diff.changeCount)]} chosen={tab} onChoose={setTab} />}
      {shown &&
        (starts.length > 1 ? (
          <Segments labels={starts} chosen={start} onChoose={setStart} />
        ) : (
          <p class="hint centred">{starts}</p>
        ))}
      {shown && <OtherChanges diff={shown} />}
      <Lines body={shown?.body ?? version.body} />
    </>
  );
}
