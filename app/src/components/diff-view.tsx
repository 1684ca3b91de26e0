import type { DiffSpan, VersionDiff } from '@handfast/core/api/views';
import { diffLines, visibleSpan, type DiffLine } from '@handfast/core/ceremony/diff-lines';
import { partyChanges } from '@handfast/core/ceremony/standing';
import { review } from '@handfast/core/lang/review';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, Text as NativeText, View, type Role } from 'react-native';
import { useColors, useLanguage, useWords } from '@/contexts/preferences';
import { AgreementLine } from './agreement-text';
import { Card, Labelled } from './card';
import { Text } from './text';

const LINES_IN_A_BATCH = 100;

const MARKS = {
  added: { ink: 'success', tint: 'successTint', line: 'underline', role: 'insertion' },
  removed: { ink: 'danger', tint: 'dangerTint', line: 'line-through', role: 'deletion' },
} as const;

function Spans({ spans }: { spans: DiffSpan[] }): ReactNode {
  const colors = useColors();
  return spans.map(({ change, text }, index) => {
    if (change === 'same') return text;
    const { ink, tint, line, role } = MARKS[change];
    const look = { color: colors[ink], backgroundColor: colors[tint], textDecorationLine: line };
    return (
      <NativeText key={index} role={Platform.select({ web: role as Role })} style={look}>
        {text}
      </NativeText>
    );
  });
}

/** A phone reads nested text as one run and ignores its styles, so a changed line gets a label that names them. */
function Spoken({ spans, children }: { spans: DiffSpan[]; children: ReactNode }): ReactNode {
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
  return lines.slice(start, start + LINES_IN_A_BATCH).map(({ spans, ...line }, index) => {
    const block = { ...line, text: spans.map(({ text }) => text).join('') };
    if (spans.every(({ change }) => change === 'same')) return <AgreementLine key={index} block={block} />;
    return (
      <Spoken key={index} spans={spans}>
        <AgreementLine block={block}>
          <Spans spans={spans} />
        </AgreementLine>
      </Spoken>
    );
  });
});

interface MarkedTextProps {
  body: string | DiffSpan[];
  /** Told whether every line is there. */
  onWhole?(whole: boolean): void;
}

/** A text, plain or with its changes. A long one shows its start at once, and the rest follows in batches. */
export function MarkedText({ body, onWhole }: MarkedTextProps): ReactNode {
  const lines = useMemo(() => diffLines(body), [body]);
  const [batches, setBatches] = useState(1);
  const whole = batches * LINES_IN_A_BATCH >= lines.length;
  useEffect(() => {
    onWhole?.(whole);
    if (whole) return;
    const frame = requestAnimationFrame(() => setBatches(batches * 2));
    return () => cancelAnimationFrame(frame);
  }, [batches, whole, onWhole]);
  return (
    <View>
      {Array.from({ length: batches }, (_, index) => (
        <Batch key={index} lines={lines} start={index * LINES_IN_A_BATCH} />
      ))}
    </View>
  );
}

/** What changed outside the text: the title and the parties. */
export function OtherChanges({ diff }: { diff: VersionDiff }): ReactNode {
  const language = useLanguage();
  const words = review[language];
  const retitled = diff.title.some(({ change }) => change !== 'same');
  if (!retitled && diff.parties.length === 0) return null;
  const line = (spans: DiffSpan[], index = 0): ReactNode => (
    <Spoken key={index} spans={spans}>
      <Text variant="strong">
        <Spans spans={spans} />
      </Text>
    </Spoken>
  );
  return (
    <Card>
      {retitled && <Labelled label={words.titleChanged}>{line(diff.title.map(visibleSpan))}</Labelled>}
      {diff.parties.length > 0 && (
        <Labelled label={words.parties}>{partyChanges(diff, language).map(line)}</Labelled>
      )}
    </Card>
  );
}
