import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/contexts/preferences';
import { useRequired } from '@/contexts/required';
import { common } from '@/lang/common';
import { layout, radius, size, space } from '@/theme';
import { Text } from './text';
import { useAnnounce } from './use-announce';

interface Toast {
  message: string;
  undo?(): void;
}

type ShowToast = (toast: Toast | null) => void;

const CurrentToast = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, show] = useState<Toast | null>(null);
  useAnnounce(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => show(null), toast.undo ? 10_000 : 4_000);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={show}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequired(ShowToastContext);
}

/** Each screen has one, so that a toast never covers its footer or the tab bar. */
export function ToastOutlet(): ReactNode {
  const toast = use(CurrentToast);
  const show = useToast();
  const colors = useColors();
  const words = useWords(common);
  const undo = (): void => {
    show(null);
    toast?.undo?.();
  };
  return (
    <View role="status" style={[layout.column, styles.outlet]}>
      {toast && (
        <View style={[layout.row, styles.toast, { backgroundColor: colors.text }]}>
          <View style={styles.message}>
            <Text variant="label" color="background">
              {toast.message}
            </Text>
          </View>
          {toast.undo && (
            <Pressable
              role="button"
              onPress={undo}
              style={({ pressed }) => [styles.undo, pressed && layout.pressed]}
            >
              <Text variant="strong" color="primaryTint">
                {words.undo}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', bottom: space.md, pointerEvents: 'box-none' },
  toast: { borderRadius: radius.field, paddingHorizontal: space.lg, minHeight: size.control },
  message: { flex: 1, paddingVertical: space.sm },
  undo: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
