import { glossary } from '@handfast/core/lang/glossary';
import type { VNode } from 'preact';
import { home } from '../lang/home';
import { Title } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { buildPageUrl, useWords } from '../ui/language';
import { mount } from '../ui/mount';
import { NoticeLinks } from '../ui/NoticeLinks';

const POINTS = [
  ['freeze', 'lock-closed'],
  ['invite', 'person'],
  ['sign', 'create'],
  ['keep', 'shield-checkmark'],
] as const;

function Home(): VNode {
  const t = useWords(home);
  const { tagline, disclaimer } = useWords(glossary);
  return (
    <>
      <Title look="display" text={tagline.replace('. ', '.\n')} />
      <p class="lead">{t.lead}</p>
      <div class="pair">
        <a class="button filled primary" href="/app">
          {t.open}
        </a>
        <a class="button tinted primary" href={buildPageUrl('/v')}>
          <Icon name="scan-outline" />
          {t.verify}
        </a>
      </div>
      <ul class="card rows points">
        {POINTS.map(([point, icon]) => (
          <li class="row">
            <Icon name={icon} tone="primary" />
            <div>
              <h2>{t.points[point].title}</h2>
              <p class="muted">{t.points[point].text}</p>
            </div>
          </li>
        ))}
      </ul>
      <p class="hint centred">{disclaimer}</p>
      <NoticeLinks />
    </>
  );
}

mount(<Home />);
