import type { VersionView } from '@handfast/core/api/views';
import { review } from '@handfast/core/lang/review';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { MarkedText, OtherChanges } from '@/components/diff-view';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { useWords } from '@/contexts/preferences';
import { useComparisons } from '@/queries/review';

interface VersionTextProps {
  version: VersionView;
  signedVersion: number | null;
  onWhole(whole: boolean): void;
}

/** The frozen text, plain or with its changes. Someone who signed an earlier version starts on the changes. */
export function VersionText({ version, signedVersion, onWhole }: VersionTextProps): ReactNode {
  const words = useWords(review);
  const { data: diffs = [], isLoadingError, refetch } = useComparisons(version, signedVersion);
  const [tab, setTab] = useState(signedVersion ? 'changes' : 'text');
  const [start, setStart] = useState('0');
  const diff = diffs[Number(start)] ?? diffs[0];
  const shown = tab === 'changes' ? diff : undefined;
  const starts = diffs.map(({ from }, index) => ({
    value: String(index),
    label: from === signedVersion ? words.sinceSigned : words.since(from),
  }));
  return (
    <>
      {isLoadingError && (
        <Button kind="tinted" small icon="refresh" label={words.loadChanges} onPress={refetch} />
      )}
      {diff && (
        <Segments
          value={tab}
          onChange={setTab}
          options={[
            { value: 'text', label: words.text },
            { value: 'changes', label: words.withChanges(diff.changeCount) },
          ]}
        />
      )}
      {shown && starts.length > 1 && <Segments options={starts} value={start} onChange={setStart} />}
      {shown && starts.length === 1 && (
        <Text variant="caption" color="muted" center>
          {starts[0]?.label}
        </Text>
      )}
      {shown && <OtherChanges diff={shown} />}
      <MarkedText body={shown?.body ?? version.body} onWhole={onWhole} />
    </>
  );
}
