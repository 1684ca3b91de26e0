import type { AgreementView } from '@handfast/core/api/views';
import { formatDate } from '@handfast/core/lang/dates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { PhasePill } from '@/components/pill';
import { ProgressBars } from '@/components/progress-bars';
import { RoundButton } from '@/components/round-button';
import { Heading, Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { participantsWords } from '@/lang/participants';
import { layout, space } from '@/theme';
import type { PageProps } from './sheet-page-types';

function LinkButton({ href, ...button }: Pick<ButtonProps, 'icon' | 'label'> & { href: string }): ReactNode {
  return (
    <View style={styles.link}>
      <Button kind="tinted" small {...button} onPress={() => router.push(href)} />
    </View>
  );
}

function SigningProgress({ agreement }: { agreement: AgreementView }): ReactNode {
  const language = useLanguage();
  const messages = useWords(agreementsWords);
  const { signedCount, requiredCount, versionNumber, phase, expiresAt } = agreement;
  const summaryParts = [
    messages.signed(signedCount, requiredCount),
    versionNumber && messages.version(versionNumber),
  ];
  return (
    <View style={styles.progress}>
      <ProgressBars total={requiredCount} done={signedCount} />
      <View style={layout.spread}>
        <Text variant="label" color="muted">
          {summaryParts.filter(Boolean).join(' · ')}
        </Text>
        {phase === 'pending' && expiresAt ? (
          <Text variant="label" color="muted">
            {participantsWords[language].expires(formatDate(expiresAt, 'day', language))}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Overview({ agreement, showPage }: PageProps): ReactNode {
  const messages = useWords(participantsWords);
  const { id, phase, currentVersion, actions, isOwner, ownerName } = agreement;
  return (
    <>
      <View style={layout.tight}>
        <View style={layout.spread}>
          <Heading style={layout.shrink}>{agreement.title}</Heading>
          <PhasePill phase={phase} />
        </View>
        {!isOwner && ownerName ? (
          <Text variant="label" color="muted">
            {messages.from(ownerName)}
          </Text>
        ) : null}
      </View>
      {phase !== 'draft' && <SigningProgress agreement={agreement} />}
      {phase === 'draft' && currentVersion && (
        <Card>
          <Labelled label={messages.versionHash(currentVersion.number)}>
            <Hash value={currentVersion.sha256} />
          </Labelled>
        </Card>
      )}
      <View style={styles.toolbar}>
        {currentVersion && (
          <LinkButton icon="reader-outline" label={messages.read} href={`/agreements/${id}/review`} />
        )}
        {actions.includes('freeze') ? (
          <LinkButton icon="create-outline" label={messages.edit} href={`/agreements/${id}/edit`} />
        ) : (
          actions.includes('export_pdf') && (
            <LinkButton
              icon="folder-outline"
              label={messages.caseFile}
              href={`/agreements/${id}/case-file`}
            />
          )
        )}
        {(isOwner || actions.includes('copy')) && (
          <RoundButton
            icon="ellipsis-horizontal"
            label={messages.more}
            onPress={() => showPage({ name: 'menu' })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { flexGrow: 1 },
});
