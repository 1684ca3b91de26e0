import { PAPER } from '@handfast/core/palette';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme';

/** Shows `png` (base64) on a white background in both colour schemes. */
export function SignatureImage({ png, label }: { png: string; label: string }): ReactNode {
  return (
    <View style={styles.background}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri: `data:image/png;base64,${png}` }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { padding: space.md, borderRadius: radius.field, backgroundColor: PAPER.sheet },
  image: { height: 80 },
});
