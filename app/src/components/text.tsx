import { useEffect, useRef, type ComponentProps, type ReactNode, type Ref } from 'react';
import { Text as NativeText } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { moveFocus } from '@/navigation/frame';
import { MAX_FONT_SCALE, typography, type ColorName } from '@/theme';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: TextProps): ReactNode {
  const baseStyle = [typography[variant], { color: useColors()[color] }];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[baseStyle, center && { textAlign: 'center' }, style]}
    />
  );
}

interface HeadingProps extends TextProps {
  level?: number;
  /** Takes the focus when it appears or its words change, so that a new step is read out. */
  focus?: boolean;
}

export function Heading({ level = 2, focus = false, ...rest }: HeadingProps): ReactNode {
  const ref = useRef<NativeText>(null);
  useEffect(() => {
    if (focus) moveFocus(ref.current);
  }, [focus, rest.children]);
  return <Text ref={ref} role="heading" aria-level={level} variant="title" {...rest} />;
}
