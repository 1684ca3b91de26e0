import type { Receipt } from '@handfast/core/api/views';
import { signing } from '@handfast/core/lang/signing';
import { PAPER } from '@handfast/core/palette';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useWords } from '@/contexts/preferences';
import { useSignatures } from '@/queries/signatures';
import { radius, space } from '@/theme';

/** The image that the server holds, which after "Already signed" is not the one that was just drawn. */
export function StoredSignature({ receipt }: { receipt: Receipt }): ReactNode {
  const { yourSignature } = useWords(signing);
  const { data: signatures } = useSignatures(receipt.agreementId);
  const png = signatures?.find(({ id }) => id === receipt.signatureId)?.drawnImagePng;
  if (!png) return null;
  return (
    <View style={styles.paper}>
      <Image
        accessible
        accessibilityLabel={yourSignature}
        source={{ uri: `data:image/png;base64,${png}` }}
        resizeMode="contain"
        style={styles.ink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.md, borderRadius: radius.field, backgroundColor: PAPER.sheet },
  ink: { height: 80 },
});
