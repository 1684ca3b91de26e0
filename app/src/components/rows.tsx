import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { layout, size, space } from '@/theme';
import { Card, Divider } from './card';
import { Icon, type IconName } from './icon';
import { Heading, Text } from './text';

/** Rows on one card, with a line between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title && (
        <Heading variant="label" color="muted" style={styles.title}>
          {title}
        </Heading>
      )}
      <Card style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface RowProps extends AccessibilityProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  /** Colours a row that is an action. One without it leads somewhere, and gets a chevron. */
  tone?: 'primary' | 'danger';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A shorter row with a smaller `value`, for a list that is only read. */
  compact?: boolean;
  busy?: boolean;
  onPress?(): void;
}

export function Row({
  label,
  detail,
  value,
  icon,
  tone,
  leading,
  trailing,
  compact,
  busy,
  onPress,
  ...access
}: RowProps): ReactNode {
  const { muted } = useColors();
  const chevron = onPress && !tone && <Icon name="chevron-forward" size={18} color="muted" />;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={tone ?? 'muted'} /> : leading}
      <View style={[layout.fill, layout.spread]}>
        <View style={layout.shrink}>
          <Text color={tone}>{label}</Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant={compact ? 'caption' : 'label'} color="muted" style={layout.shrink}>
            {value}
          </Text>
        ) : null}
      </View>
      {busy && <ActivityIndicator aria-hidden color={muted} />}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, compact && styles.compact]}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...access}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={({ pressed }) => [styles.row, pressed && layout.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
  group: { gap: 0, paddingVertical: 0 },
  row: { ...layout.row, minHeight: size.control, paddingVertical: space.md },
  compact: { gap: space.sm, minHeight: size.target, paddingVertical: space.sm },
});
