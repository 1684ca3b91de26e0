import type { Colors, Tone } from '@handfast/core/palette';
import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export type ColorName = keyof Colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { field: 14, card: 20, sheet: 32, round: 999 } as const;
export const size = { target: 44, control: 52, column: 600 } as const;

export const SCRIM = 'rgba(0, 0, 0, 0.5)';
export const SHADOW = '0 1px 4px rgba(0, 0, 0, 0.08)';

/** For inputs whose edge or caret shows the focus, in place of a browser's ring. */
export const NO_OUTLINE = { outlineWidth: 0, outlineStyle: 'solid' } as const;

export const TONES: Record<Tone, { ink: ColorName; tint: ColorName }> = {
  neutral: { ink: 'muted', tint: 'line' },
  primary: { ink: 'primary', tint: 'primaryTint' },
  success: { ink: 'success', tint: 'successTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  danger: { ink: 'danger', tint: 'dangerTint' },
};

/** A phone finds a font for other scripts by itself; a browser has to be told which kind. */
function family(name: string, generic: string): string {
  return Platform.OS === 'web' ? `${name}, ${generic}` : name;
}

export const font = {
  medium: family('Montserrat_500Medium', 'sans-serif'),
  semibold: family('Montserrat_600SemiBold', 'sans-serif'),
  bold: family('Montserrat_700Bold', 'sans-serif'),
  serif: family('NotoSerif_400Regular', 'serif'),
  mono: family('JetBrainsMono_600SemiBold', 'monospace'),
};

/** iOS scales text by up to 3.6, where fixed bars would fill the screen. An agreement's text has no limit. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: font.bold, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: font.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: font.medium, fontSize: 16 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  prose: { fontFamily: font.serif, fontSize: 16, lineHeight: 26 },
  mono: { fontFamily: font.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Two ends of a line, which take a line each when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  /** The words at the start of a `spread`: they wrap before they push its other end onto a new line. */
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  pressed: { opacity: 0.6 },
} satisfies Record<string, ViewStyle>;
