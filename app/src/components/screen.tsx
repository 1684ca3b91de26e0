import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { setWindowTitle } from '@/navigation/frame';
import { useScreenInsets } from '@/navigation/insets';
import { layout, size, space } from '@/theme';
import { BackButton } from './round-button';
import { Scroller } from './scroller';
import { Heading } from './text';
import { ToastOutlet } from './toast';

interface ScreenProps {
  title?: string;
  /** A tab's large title, with no way back. */
  large?: boolean;
  /** The back button unless given; null for none. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list or a `Scroller` of its own. */
  scroll?: boolean;
  /** Rendered behind the header and the content, such as a camera preview. */
  backdrop?: ReactNode;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, large, leading = <BackButton />, trailing, pinned, footer, scroll = true, children } = props;
  const colors = useColors();
  const { top, bottom, left, right } = useScreenInsets();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) setWindowTitle(title);
  }, [isFocused, title]);

  const safeArea = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[layout.fill, safeArea, { backgroundColor: colors.background }]}>
      {props.backdrop}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {Boolean(title || leading || trailing) && (
          <View style={[layout.column, layout.row, styles.header]}>
            {!large && <View style={styles.side}>{leading}</View>}
            <View style={layout.fill}>
              {title ? (
                <Heading
                  level={1}
                  focus={isFocused}
                  variant={large ? 'display' : 'heading'}
                  center={!large}
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </Heading>
              ) : null}
            </View>
            <View style={styles.side}>{trailing}</View>
          </View>
        )}
        {pinned && <View style={[layout.column, styles.pinned]}>{pinned}</View>}
        <View style={layout.fill}>
          {scroll ? <Scroller>{children}</Scroller> : children}
          {isFocused && <ToastOutlet />}
        </View>
        {footer && (
          <View style={[styles.footer, { borderColor: colors.line }]}>
            <Scroller fit contentContainerStyle={styles.footerContent}>
              {footer}
            </Scroller>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.sm },
  side: { minWidth: size.target, minHeight: size.target, flexDirection: 'row', gap: space.sm },
  pinned: { gap: space.sm, paddingBottom: space.sm },
  footer: { borderTopWidth: 1, maxHeight: '50%' },
  footerContent: { gap: space.sm, paddingTop: space.md, paddingBottom: space.md },
});
