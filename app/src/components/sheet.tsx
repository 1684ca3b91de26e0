import { createContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors, useWords } from '@/contexts/preferences';
import { useRequired } from '@/contexts/required';
import { common } from '@/lang/common';
import { useWindowInsets } from '@/navigation/insets';
import { useBlurListener } from '@/navigation/use-blur-listener';
import { useNavigationBlocker } from '@/navigation/use-navigation-blocker';
import { layout, radius, size, space } from '@/theme';
import { Button } from './button';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { CloseButton } from './round-button';
import { Scroller } from './scroller';
import { Heading } from './text';

/** In a shorter window, a fixed footer and the keyboard would leave no room for the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 480;

interface SheetControls {
  titleId: string;
  /** Closes the sheet. If the page is dirty, shows `discardPrompt` instead. */
  dismiss(): void;
  setIsDirty(isDirty: boolean): void;
  discardPrompt: ReactNode;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useDismissSheet(): () => void {
  return useRequired(SheetContext).dismiss;
}

/**
 * A bottom sheet that is open while its child is a `SheetPage`. To switch pages, replace the child:
 * iOS cannot present a second modal while the first is being dismissed.
 */
export function Sheet({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const colors = useColors();
  const messages = useWords(common);
  const insets = useWindowInsets();
  const titleId = useId();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // The last page stays mounted during the closing animation.
  const [page, setPage] = useState(children);
  if (children && children !== page) setPage(children);
  if (isConfirmingDiscard && !isDirty) setIsConfirmingDiscard(false);

  const isOpen = Boolean(children);
  const dismiss = (): void => {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  };
  useBlurListener(() => isOpen && dismiss());
  useNavigationBlocker(isOpen && isDirty, dismiss);
  const discardPrompt = isConfirmingDiscard && (
    <>
      <Notice alert tone="warning" icon="warning" message={messages.discardQuestion} />
      <Button label={messages.keepEditing} onPress={() => setIsConfirmingDiscard(false)} />
      <Button kind="plain" danger label={messages.discard} onPress={onClose} />
    </>
  );
  const safeArea = { marginTop: insets.top + space.lg, paddingBottom: insets.bottom };
  return (
    <Overlay visible={isOpen} titleId={titleId} onDismiss={dismiss} onHidden={() => setPage(null)}>
      <View
        style={[
          styles.sheet,
          safeArea,
          { backgroundColor: colors.background, borderColor: colors.line },
          !isOpen && styles.closing,
        ]}
      >
        <SheetContext value={{ titleId, dismiss, setIsDirty, discardPrompt }}>{page}</SheetContext>
      </View>
    </Overlay>
  );
}

interface SheetPageProps {
  title: string;
  footer?: ReactNode;
  /** Whether the page has unsaved input. */
  dirty?: boolean;
  children: ReactNode;
}

export function SheetPage({ title, footer, dirty = false, children }: SheetPageProps): ReactNode {
  const { titleId, dismiss, setIsDirty, discardPrompt } = useRequired(SheetContext);
  const colors = useColors();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  useLayoutEffect(() => {
    setIsDirty(dirty);
    return () => setIsDirty(false);
  }, [dirty, setIsDirty]);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isFooterFixed = windowHeight / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const fixedFooter = discardPrompt || (isFooterFixed && footer);
  const isContentClipped = contentHeight - space.lg > viewportHeight;
  return (
    <>
      <View style={styles.header}>
        <Heading id={titleId} focus numberOfLines={3} maxFontSizeMultiplier={1.4} style={layout.fill}>
          {title}
        </Heading>
        <CloseButton onPress={dismiss} />
      </View>
      <Scroller
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
        {!fixedFooter && footer}
      </Scroller>
      {fixedFooter && (
        <View style={[styles.footer, { borderColor: isContentClipped ? colors.line : colors.background }]}>
          {fixedFooter}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
  },
  // A second tap during the closing animation would repeat the page's action.
  closing: { pointerEvents: 'none' },
  header: { ...layout.row, padding: space.lg, paddingBottom: space.sm },
  content: { paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
});
