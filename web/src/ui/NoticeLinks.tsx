import type { VNode } from 'preact';
import { site } from '../lang/site';
import { buildPageUrl, useWords } from './language';

export function NoticeLinks(): VNode {
  const t = useWords(site);
  return (
    <nav class="spread legal" aria-label={t.about}>
      {Object.entries(t.notices).map(([name, label]) => (
        <a href={buildPageUrl(`/${name}`)}>{label}</a>
      ))}
    </nav>
  );
}
