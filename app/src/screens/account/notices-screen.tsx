import { NOTICES, notices, type NoticeName } from '@handfast/core/lang/notices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { Scroller } from '@/components/scroller';
import { Segments } from '@/components/segments';
import { Pending } from '@/components/states';
import { Heading, Text } from '@/components/text';
import { useWords } from '@/contexts/preferences';
import { accountWords } from '@/lang/account';
import { useService } from '@/queries/service';
import { layout } from '@/theme';

export function NoticesScreen({ name }: { name: NoticeName }): ReactNode {
  const notice = useWords(notices)[name];
  const { noticeTabs } = useWords(accountWords);
  const service = useService();
  const tabs = (
    <Segments
      options={NOTICES.map((value) => ({ value, label: noticeTabs[value] }))}
      value={name}
      onChange={(chosen) => router.setParams({ notice: chosen })}
    />
  );
  return (
    <Screen title={notice.title} pinned={tabs} scroll={false}>
      <Scroller key={name}>
        {service.data ? (
          notice.sections(service.data.operator).map(({ heading, text }) => (
            <Card key={heading} style={layout.tight}>
              <Heading variant="strong">{heading}</Heading>
              <Text color="muted" selectable>
                {text}
              </Text>
            </Card>
          ))
        ) : (
          <Pending query={service} />
        )}
      </Scroller>
    </Screen>
  );
}
