import { NOTICES, notices } from '@handfast/core/lang/notices';
import type { VNode } from 'preact';
import { api } from '../services';
import { Title } from '../ui/Heading';
import { useWords } from '../ui/language';
import { mount } from '../ui/mount';
import { NoticeLinks } from '../ui/NoticeLinks';
import { Pending } from '../ui/Pending';
import { useLoaded } from '../ui/use-loaded';

const name = NOTICES.find((notice) => location.pathname.toLowerCase().startsWith(`/${notice}`)) ?? 'help';

function NoticePage(): VNode {
  const { title, sections } = useWords(notices)[name];
  const service = useLoaded(api.getService);
  if (!service.value) return <Pending error={service.error} onRetry={service.reload} />;
  return (
    <>
      <Title look="display" text={title} />
      {sections(service.value.operator).map(({ heading, text }) => (
        <section class="prose">
          <h2>{heading}</h2>
          <p class="muted">{text}</p>
        </section>
      ))}
      <NoticeLinks />
    </>
  );
}

mount(<NoticePage />);
