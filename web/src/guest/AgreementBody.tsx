import type { DiffSpan, VersionDiff } from '@handfast/core/api/views';
import { splitDiffLines, revealInvisibleCharacters } from '@handfast/core/review/diff-lines';
import { partyChanges } from '@handfast/core/review/describe-agreement';
import { review } from '@handfast/core/lang/review';
import type { ComponentChild, VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import { Fact } from '../ui/Fact';
import { useLanguage, useWords } from '../ui/language';

const TAGS = ['p', 'h2', 'h3', 'h4'] as const;

function Change({ change, text }: { change: 'added' | 'removed'; text: string }): VNode {
  const Tag = change === 'added' ? 'ins' : 'del';
  return (
    <Tag class={change === 'added' ? 'success' : 'danger'}>
      {/* Most screen readers pass over ins and del in silence. */}
      <span class="spoken">{useWords(review).change[change]}: </span>
      {text}
    </Tag>
  );
}

function renderSpan({ change, text }: DiffSpan): ComponentChild {
  return change === 'same' ? text : <Change change={change} text={text} />;
}

/** A browser's translation would show other words than those that are signed, so the text declines it. */
export function AgreementBody({ body }: { body: string | DiffSpan[] }): VNode {
  return useMemo(() => {
    let depth = 1;
    const lines = splitDiffLines(body);
    return (
      <article class="text" translate={false}>
        {lines.map(({ level, direction, spans }) => {
          const Tag = TAGS[spans.length ? level : 0];
          // Authors may skip a level, and an outline that is read aloud should not.
          if (Tag !== 'p') depth = Math.min(depth, level) + 1;
          return (
            <Tag dir={direction} aria-level={Tag === 'p' ? undefined : depth}>
              {spans.map(renderSpan)}
            </Tag>
          );
        })}
      </article>
    );
  }, [body]);
}

/** What changed outside the text: the title and the parties. */
export function OtherChanges({ diff }: { diff: VersionDiff }): VNode | null {
  const language = useLanguage();
  const t = review[language];
  const retitled = diff.title.some(({ change }) => change !== 'same');
  if (!retitled && !diff.parties.length) return null;
  return (
    <dl class="card facts">
      {retitled && (
        <Fact label={t.titleChanged}>
          <bdi>{diff.title.map(revealInvisibleCharacters).map(renderSpan)}</bdi>
        </Fact>
      )}
      {diff.parties.length > 0 && (
        <Fact label={t.parties}>
          {partyChanges(diff, language).map((spans) => (
            <p>{spans.map(renderSpan)}</p>
          ))}
        </Fact>
      )}
    </dl>
  );
}
