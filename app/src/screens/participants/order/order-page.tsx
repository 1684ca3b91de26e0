import type { ParticipantView } from '@handfast/core/api/views';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { ErrorNotice } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { Row, RowGroup } from '@/components/rows';
import { SheetPage } from '@/components/sheet';
import { Heading, Text } from '@/components/text';
import { useAnnounce } from '@/components/use-announce';
import { useLanguage, useWords } from '@/contexts/preferences';
import { orderWords } from '@/lang/order';
import { useAgreementChange } from '@/queries/agreement';
import { layout, space } from '@/theme';
import type { PageProps } from '../sheet-page-types';
import { assignMissingSteps, toStepIds, moveParticipant, groupBySigningStep } from './steps';

export function OrderPage({ agreement, showPage }: PageProps): ReactNode {
  const language = useLanguage();
  const words = useWords(orderWords);
  const [inSteps, setInSteps] = useState(groupBySigningStep(agreement.participants).length > 0);
  const [steps, setSteps] = useState(() => assignMissingSteps(agreement.participants));
  const [lastMove, setLastMove] = useState<string>();
  useAnnounce(lastMove);
  const saving = useAgreementChange(
    agreement.id,
    (api) => api.setOrder({ agreementId: agreement.id, steps: inSteps ? toStepIds(steps) : null }),
    () => showPage(null),
  );

  function arrow(person: ParticipantView, by: -1 | 1): ReactNode {
    const name = getDisplayName(person.name, language);
    const next = moveParticipant(steps, person, by);
    const move = (): void => {
      if (!next) return;
      setSteps(next);
      setLastMove(words.moved(name, next.findIndex((step) => step.includes(person)) + 1, next.length));
    };
    return (
      <RoundButton
        icon={by < 0 ? 'arrow-up' : 'arrow-down'}
        label={by < 0 ? words.earlier(name) : words.later(name)}
        disabled={!next}
        onPress={move}
      />
    );
  }

  // One flat list, so that a person's buttons keep the focus as they pass from step to step.
  const list = steps.flatMap((step, index) => [
    <Heading key={index} level={3} variant="labelStrong" style={styles.step}>
      {words.step(index + 1)}
      {step.length > 1 && ` · ${words.together}`}
    </Heading>,
    ...step.map((person) => (
      <Card key={person.id} style={styles.person}>
        <Row
          label={getDisplayName(person.name, language)}
          detail={glossary[language].role[person.role]}
          trailing={
            <>
              {arrow(person, -1)}
              {arrow(person, 1)}
            </>
          }
        />
      </Card>
    )),
  ]);
  const footer = (
    <>
      {inSteps && (
        <Text role="status" variant="caption" color="muted" center>
          {lastMove ?? words.hint}
        </Text>
      )}
      <ErrorNotice error={saving.error} onRetry={saving.mutate} />
      <Button label={words.save} busy={saving.isPending} onPress={saving.mutate} />
    </>
  );
  return (
    <SheetPage title={words.title} footer={footer} dirty={Boolean(lastMove)}>
      <RowGroup>
        <ChoiceRow
          role="radio"
          label={words.off}
          detail={words.offDetail}
          checked={!inSteps}
          onPress={() => setInSteps(false)}
        />
        <ChoiceRow
          role="radio"
          label={words.on}
          detail={words.onDetail}
          checked={inSteps}
          onPress={() => setInSteps(true)}
        />
      </RowGroup>
      {inSteps && <View style={layout.tight}>{list}</View>}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  step: { paddingTop: space.sm, paddingHorizontal: space.xs },
  person: { paddingVertical: 0, paddingRight: space.md },
});
