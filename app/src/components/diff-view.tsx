import type { DiffSpan, VersionDiff } from '@handfast/core/api/views';
import { splitDiffLines, revealInvisibleCharacters, type DiffLine } from '@handfast/core/review/diff-lines';
import { partyChanges } from '@handfast/core/review/describe-agreement';
import { review } from '@handfast/core/lang/review';
import { Fragment, memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, Text as NativeText, useWindowDimensions, View, type Role } from 'react-native';
import { useColors, useLanguage, useWords } from '@/contexts/preferences';
import { AgreementLine } from './agreement-line';
import { Card, Labelled } from './card';
import { Text } from './text';

const BATCH_SIZE = 16;

const CHANGE_STYLES = {
  added: { color: 'success', background: 'successTint', decoration: 'underline', role: 'insertion' },
  removed: { color: 'danger', background: 'dangerTint', decoration: 'line-through', role: 'deletion' },
} as const;

/** Separates a removed span from its replacement. Nested text takes no margin on iOS and Android. */
const THIN_SPACE = '\u2009';

function Spans({ spans }: { spans: DiffSpan[] }): ReactNode {
  const colors = useColors();
  return spans.map(({ change, text }, index) => {
    if (change === 'same') return text;
    const { color, background, decoration, role } = CHANGE_STYLES[change];
    const style = {
      color: colors[color],
      backgroundColor: colors[background],
      textDecorationLine: decoration,
    };
    return (
      <Fragment key={index}>
        {spans[index - 1]?.change === 'removed' && THIN_SPACE}
        <NativeText role={Platform.select({ web: role as Role })} style={style}>
          {text}
        </NativeText>
      </Fragment>
    );
  });
}

/** A phone reads nested text as one run and ignores its styles, so a changed line gets a label that names them. */
function AccessibleDiffLine({ spans, children }: { spans: DiffSpan[]; children: ReactNode }): ReactNode {
  const words = useWords(review).change;
  if (Platform.OS === 'web') return children;
  const label = spans.map(({ change, text }) => (change === 'same' ? text : ` (${words[change]}: ${text}) `));
  return (
    <View accessible aria-label={label.join('')}>
      {children}
    </View>
  );
}

const Batch = memo(function Batch({ lines, start }: { lines: DiffLine[]; start: number }): ReactNode {
  return lines.slice(start, start + BATCH_SIZE).map(({ spans, ...line }, index) => {
    const block = { ...line, text: spans.map(({ text }) => text).join('') };
    if (spans.every(({ change }) => change === 'same')) return <AgreementLine key={index} block={block} />;
    return (
      <AccessibleDiffLine key={index} spans={spans}>
        <AgreementLine block={block}>
          <Spans spans={spans} />
        </AgreementLine>
      </AccessibleDiffLine>
    );
  });
});

interface AgreementBodyProps {
  body: string | DiffSpan[];
  /** Rendered below the text, together with its last batch. */
  children?: ReactNode;
  onRenderProgress?(isFullyRendered: boolean): void;
}

/** A text, plain or with its changes. A long one shows its start at once, and the rest follows in batches. */
export function AgreementBody({ body, children, onRenderProgress }: AgreementBodyProps): ReactNode {
  const lines = useMemo(() => splitDiffLines(body), [body]);
  const { height: windowHeight } = useWindowDimensions();
  const [batchCount, setBatchCount] = useState(1);
  const isFullyRendered = batchCount * BATCH_SIZE >= lines.length;
  useEffect(() => {
    onRenderProgress?.(isFullyRendered);
    if (isFullyRendered) return;
    const frame = requestAnimationFrame(() => setBatchCount(batchCount * 2));
    return () => cancelAnimationFrame(frame);
  }, [batchCount, isFullyRendered, onRenderProgress]);
  return (
    <>
      <View>
        {Array.from({ length: batchCount }, (_, index) => (
          <Batch key={index} lines={lines} start={index * BATCH_SIZE} />
        ))}
      </View>
      {/* Without this spacer, Review could measure a partly rendered text as fitting the window. */}
      {isFullyRendered ? children : <View style={{ height: windowHeight }} />}
    </>
  );
}

/** What changed outside the text: the title and the parties. */
export function OtherChanges({ diff }: { diff: VersionDiff }): ReactNode {
  const language = useLanguage();
  const words = review[language];
  const retitled = diff.title.some(({ change }) => change !== 'same');
  if (!retitled && diff.parties.length === 0) return null;
  const line = (spans: DiffSpan[], index = 0): ReactNode => (
    <AccessibleDiffLine key={index} spans={spans}>
      <Text variant="strong">
        <Spans spans={spans} />
      </Text>
    </AccessibleDiffLine>
  );
  return (
    <Card>
      {retitled && (
        <Labelled label={words.titleChanged}>{line(diff.title.map(revealInvisibleCharacters))}</Labelled>
      )}
      {diff.parties.length > 0 && (
        <Labelled label={words.parties}>{partyChanges(diff, language).map(line)}</Labelled>
      )}
    </Card>
  );
}
