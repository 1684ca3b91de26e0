import { TabList, TabSlot, TabTrigger, Tabs as TabRoot, type TabTriggerSlotProps } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useColors, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { layout, space } from '@/theme';
import { AboveTabBar } from './insets';
import { TABS } from './tab-list';

function Tab({ tab, isFocused, ...link }: TabTriggerSlotProps & { tab: (typeof TABS)[number] }): ReactNode {
  const color = isFocused ? 'primary' : 'muted';
  return (
    <Pressable
      {...link}
      aria-current={isFocused ? 'page' : undefined}
      style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
    >
      <Icon name={isFocused ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
      <Text variant="captionStrong" color={color}>
        {useWords(common).tabs[tab.word]}
      </Text>
    </Pressable>
  );
}

/** In a browser the native tabs are a pill without icons that covers the content. */
export function Tabs(): ReactNode {
  const colors = useColors();
  return (
    <AboveTabBar value>
      <TabRoot style={layout.fill}>
        <TabSlot style={styles.slot} />
        <TabList
          role="navigation"
          style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.line }]}
        >
          {TABS.map((tab) => (
            <TabTrigger key={tab.name} name={tab.name} href={tab.href} asChild>
              <Tab tab={tab} />
            </TabTrigger>
          ))}
        </TabList>
      </TabRoot>
    </AboveTabBar>
  );
}

const styles = StyleSheet.create({
  slot: { flexBasis: 0, flexShrink: 1 },
  bar: { justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 200, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
