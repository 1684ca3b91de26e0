import type { ComparisonRequest } from '@handfast/core/review/comparisons';
import { review } from '@handfast/core/lang/review';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { AgreementBody, OtherChanges } from '@/components/diff-view';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { useWords } from '@/contexts/preferences';
import { useComparisons } from '@/queries/review';

interface VersionTextProps extends ComparisonRequest {
  children: ReactNode;
  onRenderProgress(isFullyRendered: boolean): void;
}

/** The frozen text, plain or with its changes. Someone who signed an earlier version starts on the changes. */
export function VersionText({ children, onRenderProgress, ...request }: VersionTextProps): ReactNode {
  const { version, signedVersion } = request;
  const messages = useWords(review);
  const { data: diffs = [], isLoadingError, refetch } = useComparisons(request);
  const [tab, setTab] = useState(signedVersion ? 'changes' : 'text');
  const [baseVersion, setBaseVersion] = useState<number>();
  const diff = diffs.find(({ from }) => from === baseVersion) ?? diffs[0];
  const otherDiff = diffs.find((candidate) => candidate !== diff);
  const visibleDiff = tab === 'changes' ? diff : undefined;
  return (
    <>
      {isLoadingError && (
        <Button kind="tinted" small icon="refresh" label={messages.loadChanges} onPress={refetch} />
      )}
      {diff && (
        <Segments
          value={tab}
          onChange={setTab}
          options={[
            { value: 'text', label: messages.text },
            { value: 'changes', label: messages.withChanges(diff.changeCount) },
          ]}
        />
      )}
      {visibleDiff && (
        <View>
          <Text role="status" variant="caption" color="muted" center>
            {visibleDiff.from === signedVersion ? messages.sinceSigned : messages.since(visibleDiff.from)}
          </Text>
          {otherDiff && (
            <Button
              kind="plain"
              small
              label={messages.compareWith(otherDiff.from)}
              onPress={() => setBaseVersion(otherDiff.from)}
            />
          )}
        </View>
      )}
      {visibleDiff && <OtherChanges diff={visibleDiff} />}
      <AgreementBody body={visibleDiff?.body ?? version.body} onRenderProgress={onRenderProgress}>
        {children}
      </AgreementBody>
    </>
  );
}
