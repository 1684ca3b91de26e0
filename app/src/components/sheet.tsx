import { createContext, useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useWords } from '@/contexts/preferences';
import { useRequired } from '@/contexts/required';
import { common } from '@/lang/common';
import { layout, radius, size, space } from '@/theme';
import { Button } from './button';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { CloseButton } from './round-button';
import { Scroller } from './scroller';
import { Heading } from './text';

interface SheetControls {
  titleId: string;
  /** Closes the sheet, after a question if its page holds unsaved typing. */
  dismiss(): void;
  setDirty(dirty: boolean): void;
  question: ReactNode;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useDismissSheet(): () => void {
  return useRequired(SheetContext).dismiss;
}

/**
 * A bottom sheet that is open while it has a `SheetPage` as its child. To go from one page to another, change the
 * child: iOS will not show a second sheet while the first is leaving.
 */
export function Sheet({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const colors = useColors();
  const words = useWords(common);
  const insets = useSafeAreaInsets();
  const titleId = useId();
  const [dirty, setDirty] = useState(false);
  const [asking, setAsking] = useState(false);
  // The last page stays in view while the sheet slides away.
  const [page, setPage] = useState(children);
  if (children && children !== page) setPage(children);
  if (asking && !dirty) setAsking(false);

  const dismiss = (): void => (dirty ? setAsking(true) : onClose());
  const question = asking && (
    <>
      <Notice alert tone="warning" icon="warning" message={words.discardQuestion} />
      <Button label={words.keepEditing} onPress={() => setAsking(false)} />
      <Button kind="plain" danger label={words.discard} onPress={onClose} />
    </>
  );
  const frame = { marginTop: insets.top + space.lg, paddingBottom: insets.bottom };
  return (
    <Overlay visible={Boolean(children)} titleId={titleId} onDismiss={dismiss} onHidden={() => setPage(null)}>
      <View style={[styles.sheet, frame, { backgroundColor: colors.background, borderColor: colors.line }]}>
        <SheetContext value={{ titleId, dismiss, setDirty, question }}>{page}</SheetContext>
      </View>
    </Overlay>
  );
}

interface SheetPageProps {
  title: string;
  footer?: ReactNode;
  /** Whether closing would lose something typed. */
  dirty?: boolean;
  children: ReactNode;
}

export function SheetPage({ title, footer, dirty = false, children }: SheetPageProps): ReactNode {
  const { titleId, dismiss, setDirty, question } = useRequired(SheetContext);
  useEffect(() => {
    setDirty(dirty);
    return () => setDirty(false);
  }, [dirty, setDirty]);
  return (
    <>
      <View style={styles.header}>
        <Heading id={titleId} focus numberOfLines={3} maxFontSizeMultiplier={1.4} style={layout.fill}>
          {title}
        </Heading>
        <CloseButton onPress={dismiss} />
      </View>
      <Scroller alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </Scroller>
      {(question || footer) && <View style={styles.footer}>{question || footer}</View>}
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
  header: { ...layout.row, padding: space.lg, paddingBottom: space.sm },
  content: { paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
