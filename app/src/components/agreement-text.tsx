import { toBlocks, type Block } from '@handfast/core/text/blocks';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Heading, Text } from './text';

const HEADINGS = { 1: 'heading', 2: 'strong', 3: 'labelStrong' } as const;

/** One line of an agreement. Children stand in for its text, as a diff's marked spans do. */
export function AgreementLine({ block, children }: { block: Block; children?: ReactNode }): ReactNode {
  const { level, text, direction } = block;
  if (!text && !children) return <View style={styles.blank} />;
  return level === 0 ? (
    <Text variant="prose" selectable style={styles[direction]}>
      {children ?? text}
    </Text>
  ) : (
    <Heading
      level={level + 1}
      variant={HEADINGS[level]}
      selectable
      style={[styles.heading, styles[direction]]}
    >
      {children ?? text}
    </Heading>
  );
}

export const AgreementText = memo(function AgreementText({ body }: { body: string }): ReactNode {
  return (
    <View>
      {toBlocks(body).map((block, index) => (
        <AgreementLine key={index} block={block} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  blank: { height: space.md },
  heading: { paddingVertical: space.xs },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
