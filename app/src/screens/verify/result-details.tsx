import type { Verification } from '@handfast/core/api/verify-views';
import { formatDate } from '@handfast/core/lang/dates';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { verifyWords } from '@handfast/core/lang/verify';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { Icon } from '@/components/icon';
import { RowGroup } from '@/components/rows';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { layout, space } from '@/theme';

const STATE_ICONS = {
  passed: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'danger' },
  pending: { name: 'time', color: 'muted' },
  unverified: { name: 'help-circle', color: 'muted' },
} as const;

interface ResultRowProps {
  state: keyof typeof STATE_ICONS;
  title: string;
  value: string;
  detail: string;
}

function ResultRow({ state, title, value, detail }: ResultRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Icon {...STATE_ICONS[state]} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text variant="strong">{title}</Text>
          <Text variant="label" color={state === 'failed' ? 'danger' : 'muted'}>
            {value}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function Summary({ signers, sha256, result }: Verification): ReactNode {
  const language = useLanguage();
  const words = verifyWords[language];
  const signedState = result === 'match' ? 'passed' : 'unverified';
  return (
    <>
      <RowGroup>
        {signers.map(({ initials, role, signedAt }, index) => (
          <ResultRow
            key={index}
            state={signedAt ? signedState : 'pending'}
            title={getDisplayName(initials, language)}
            value={glossary[language].role[role]}
            detail={signedAt ? formatDate(signedAt, 'full', language) : words.notSigned}
          />
        ))}
      </RowGroup>
      <Card>
        {signers.length === 0 && <Text color="muted">{words.noSigners}</Text>}
        <Labelled label={words.versionHash}>
          <Hash value={sha256} />
        </Labelled>
      </Card>
    </>
  );
}

export function CheckList({ checks, eventCount, sealFingerprint }: Verification): ReactNode {
  const words = useWords(verifyWords);
  const failedFirst = [...checks].sort((a, b) => Number(a.passed) - Number(b.passed));
  return (
    <>
      <RowGroup>
        {failedFirst.map(({ name, passed }) => {
          const state = passed ? 'passed' : 'failed';
          const check = words.check[name];
          return (
            <ResultRow
              key={name}
              state={state}
              title={check.title}
              value={words[state]}
              detail={check[state]}
            />
          );
        })}
      </RowGroup>
      <Card>
        <Labelled label={words.check.chain.title}>{words.events(eventCount)}</Labelled>
        <Labelled label={words.sealFingerprint}>
          <Hash value={sealFingerprint} />
        </Labelled>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, paddingVertical: space.md } });
