import { verifyWords } from '@handfast/core/lang/verify';
import { PAPER } from '@handfast/core/palette';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card, Labelled } from '@/components/card';
import { Pill } from '@/components/pill';
import { Sheet, SheetPage } from '@/components/sheet';
import { Text } from '@/components/text';
import { useNarrowWindow } from '@/components/use-narrow-window';
import { VerificationCode } from '@/components/verification-code';
import { useWords } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useVerification } from '@/queries/verification';
import { layout, radius, size, space } from '@/theme';

const THUMBNAIL_SIZE = 80;
const ENLARGED_SIZE = 224;
/** About the four modules of quiet zone that a QR decoder expects, as a fraction of the symbol's width. */
const QUIET_ZONE_RATIO = 1 / 8;

interface VerificationCardProps {
  code: string;
  url: string;
  updatedAt: string;
}

function QrCodeImage({ url, width }: { url: string; width: number }): ReactNode {
  const { qrCode } = useWords(caseFileWords);
  return (
    <View
      accessible
      role="img"
      aria-label={qrCode}
      style={[styles.quietZone, { padding: width * QUIET_ZONE_RATIO }]}
    >
      <QRCode value={url} size={width} color={PAPER.ink} backgroundColor={PAPER.sheet} />
    </View>
  );
}

/** Shows the current Verify result, and opens it in full when pressed. */
function IntegrityLink({ code, updatedAt }: Omit<VerificationCardProps, 'url'>): ReactNode {
  const words = useWords(verifyWords);
  const { chainIntact, chainIntactShort } = useWords(caseFileWords);
  const isNarrow = useNarrowWindow();
  const { data: verification, isPending } = useVerification(code, updatedAt);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/v/${code}`)}
      style={({ pressed }) => [styles.integrityLink, pressed && layout.pressed]}
    >
      {!verification && (
        <Pill tone="neutral" icon="shield-outline" label={isPending ? words.checking : words.title} />
      )}
      {verification?.result === 'match' && (
        <Pill
          tone="success"
          icon="link"
          label={isNarrow ? chainIntactShort : chainIntact(words.events(verification.eventCount))}
        />
      )}
      {verification && verification.result !== 'match' && (
        <Pill tone="danger" icon="warning" label={words.result[verification.result].title} />
      )}
    </Pressable>
  );
}

export function VerificationCard({ code, url, updatedAt }: VerificationCardProps): ReactNode {
  const words = useWords(caseFileWords);
  const { label: codeLabel } = useWords(verifyWords).type;
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        <Pressable
          role="button"
          aria-label={words.enlargeQrCode}
          onPress={() => setIsEnlarged(true)}
          style={({ pressed }) => pressed && layout.pressed}
        >
          <QrCodeImage url={url} width={THUMBNAIL_SIZE} />
        </Pressable>
        <View style={layout.lead}>
          <Labelled label={codeLabel}>
            <VerificationCode code={code} />
          </Labelled>
          <IntegrityLink code={code} updatedAt={updatedAt} />
        </View>
      </Card>
      <Sheet onClose={() => setIsEnlarged(false)}>
        {isEnlarged && (
          <SheetPage title={words.qrCode}>
            <View style={styles.enlarged}>
              <QrCodeImage url={url} width={ENLARGED_SIZE} />
              <VerificationCode code={code} />
              <Text variant="label" color="muted" center>
                {words.qrCodeHint}
              </Text>
            </View>
          </SheetPage>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  quietZone: { borderRadius: radius.field, backgroundColor: PAPER.sheet },
  integrityLink: {
    minHeight: size.target,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
  enlarged: { alignItems: 'center', gap: space.md },
});
