import type { VNode } from 'preact';
import { site } from '../lang/site';
import { pageAddress, useWords } from './language';

export function NoticeLinks(): VNode {
  const t = useWords(site);
  return (
    <nav class="spread legal" aria-label={t.about}>
      {Object.entries(t.notices).map(([name, label]) => (
        <a href={pageAddress(`/${name}`)}>{label}</a>
      ))}
    </nav>
  );
}
