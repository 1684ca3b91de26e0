import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { font } from '@/theme';
import { AboveTabBar, WindowInsetsContext } from './insets';
import { TABS } from './tab-list';

const { Trigger } = NativeTabs;

export function Tabs(): ReactNode {
  const colors = useColors();
  const messages = useWords(common);
  const windowInsets = useSafeAreaInsets();
  return (
    <AboveTabBar value={Platform.OS === 'android'}>
      <WindowInsetsContext value={windowInsets}>
        <NativeTabs
          backgroundColor={colors.card}
          indicatorColor={colors.primaryTint}
          iconColor={{ default: colors.muted, selected: colors.primary }}
          labelStyle={{
            default: { fontFamily: font.semibold, color: colors.muted },
            selected: { fontFamily: font.semibold, color: colors.primary },
          }}
          labelVisibilityMode="labeled"
          disableTransparentOnScrollEdge
        >
          {TABS.map(({ name, word, icon }) => (
            <Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === 'ios'}>
              <Trigger.Icon src={<Trigger.VectorIcon family={Ionicons} name={icon} />} />
              <Trigger.Label>{messages.tabs[word]}</Trigger.Label>
            </Trigger>
          ))}
        </NativeTabs>
      </WindowInsetsContext>
    </AboveTabBar>
  );
}
