import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { PhasePill } from '@/components/pill';
import { ProgressBars } from '@/components/progress-bars';
import { Heading, Text } from '@/components/text';
import { useWords } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { participantsWords } from '@/lang/participants';
import { layout, space } from '@/theme';
import type { PageProps } from './pages';

function Way(props: ButtonProps): ReactNode {
  return (
    <View style={styles.way}>
      <Button kind="tinted" small {...props} />
    </View>
  );
}

export function Overview({ agreement, show }: PageProps): ReactNode {
  const words = useWords(participantsWords);
  const { signed, version } = useWords(agreementsWords);
  const { id, currentVersion, actions, signedCount, requiredCount, isOwner, ownerName } = agreement;
  const origin = [
    currentVersion && version(currentVersion.number),
    !isOwner && ownerName && words.from(ownerName),
  ];
  return (
    <>
      <View style={layout.spread}>
        <Heading style={layout.lead}>{agreement.title}</Heading>
        <PhasePill phase={agreement.phase} />
      </View>
      {agreement.phase === 'draft' ? (
        currentVersion && (
          <Card>
            <Labelled label={words.versionHash(currentVersion.number)}>
              <Hash value={currentVersion.sha256} />
            </Labelled>
          </Card>
        )
      ) : (
        <View style={styles.progress}>
          <ProgressBars total={requiredCount} done={signedCount} />
          <View style={layout.spread}>
            <Text variant="label" color="muted">
              {signed(signedCount, requiredCount)}
            </Text>
            <Text variant="label" color="muted" style={layout.shrink}>
              {origin.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      )}
      <View style={styles.ways}>
        {currentVersion && (
          <Way
            icon="reader-outline"
            label={words.read}
            onPress={() => router.push(`/agreements/${id}/review`)}
          />
        )}
        {actions.includes('export_pdf') && (
          <Way
            icon="folder-outline"
            label={words.caseFile}
            onPress={() => router.push(`/agreements/${id}/case-file`)}
          />
        )}
        {(isOwner || actions.includes('copy')) && (
          <Way icon="ellipsis-horizontal" label={words.more} onPress={() => show({ name: 'menu' })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
});
