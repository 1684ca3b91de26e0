import { palette } from '@handfast/core/palette';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, type Text } from 'react-native';
import type { Preferences } from '@/contexts/preferences';

/** Makes what the system draws (keyboard, pickers, tab bar, the window behind us) follow the preferences. */
export function applySystemAppearance({ appearance, scheme }: Preferences): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(palette[scheme].background);
}

/** Only a browser's window has a title. */
export function setWindowTitle(_title: string | undefined): void {}

/** Takes a screen reader, and in a browser the keyboard, to a heading. */
export function moveFocus(heading: Text | null): void {
  if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}
