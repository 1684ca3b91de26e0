import type { SignatureView } from '@handfast/core/api/views';
import { formatDate } from '@handfast/core/lang/dates';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Labelled } from '@/components/card';
import { Pill } from '@/components/pill';
import { SignatureImage } from '@/components/signature-image';
import { EmptyState, Pending } from '@/components/states';
import { Heading, Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useSignatures } from '@/queries/signatures';
import { layout } from '@/theme';

function SignatureCard({ signature }: { signature: SignatureView }): ReactNode {
  const language = useLanguage();
  const words = caseFileWords[language];
  const { role, factor, skipReason, voided } = glossary[language];
  const { declaredName, drawnImagePng, versionNumber, factors, skips } = signature;
  const name = getDisplayName(signature.name, language);
  return (
    <Card>
      <View style={layout.spread}>
        <View style={layout.lead}>
          <Heading level={3} variant="heading">
            {name}
          </Heading>
          <Text variant="caption" color="muted">
            {role[signature.role]}
          </Text>
        </View>
        {signature.voided ? (
          <Pill tone="warning" icon="arrow-undo" label={voided(versionNumber)} />
        ) : (
          <Pill tone="success" icon="checkmark-circle" label={words.signedVersion(versionNumber)} />
        )}
      </View>
      {drawnImagePng ? (
        <SignatureImage png={drawnImagePng} label={words.signatureOf(name)} />
      ) : (
        <Text variant="label" color="muted">
          {words.drawingErased}
        </Text>
      )}
      <Labelled label={words.signedAt}>{formatDate(signature.signedAt, 'full', language)}</Labelled>
      {declaredName && declaredName !== name && (
        <Labelled label={words.declaredName}>{declaredName}</Labelled>
      )}
      <Labelled label={words.factors}>{factors.map((key) => factor[key]).join(' · ')}</Labelled>
      {skips.length > 0 && (
        <Labelled label={words.skipped}>
          {skips.map(({ step, reason }) => (
            <Text key={step} variant="label">
              {factor[step]} ({skipReason[reason]})
            </Text>
          ))}
        </Labelled>
      )}
    </Card>
  );
}

export function SignatureList({ agreementId }: { agreementId: string }): ReactNode {
  const { noSignatures } = useWords(caseFileWords);
  const query = useSignatures(agreementId);
  if (!query.data) return <Pending query={query} />;
  if (query.data.length === 0) return <EmptyState level={3} icon="create" {...noSignatures} />;
  const voidedLast = [...query.data].sort((a, b) => Number(a.voided) - Number(b.voided));
  return voidedLast.map((signature) => <SignatureCard key={signature.id} signature={signature} />);
}
