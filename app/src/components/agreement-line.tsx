import type { Block } from '@handfast/core/text/blocks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Heading, Text } from './text';

const HEADINGS = { 1: 'heading', 2: 'strong', 3: 'strong' } as const;

const UNLIMITED_FONT_SCALE = 0;

/** Renders one line of an agreement. `children`, such as a diff's spans, replace `block.text`. */
export function AgreementLine({ block, children }: { block: Block; children?: ReactNode }): ReactNode {
  const { level, text, direction } = block;
  if (!text && !children) return <View style={styles.blank} />;
  return level === 0 ? (
    <Text variant="prose" selectable maxFontSizeMultiplier={UNLIMITED_FONT_SCALE} style={styles[direction]}>
      {children ?? text}
    </Text>
  ) : (
    <Heading
      level={level + 1}
      variant={HEADINGS[level]}
      selectable
      maxFontSizeMultiplier={UNLIMITED_FONT_SCALE}
      style={[styles.heading, styles[direction]]}
    >
      {children ?? text}
    </Heading>
  );
}

const styles = StyleSheet.create({
  blank: { height: space.md },
  heading: { paddingVertical: space.xs },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
