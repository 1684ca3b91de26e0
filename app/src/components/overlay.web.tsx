import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SCRIM } from '@/theme';
import type { OverlayProps } from './overlay';

/** react-native-modal listens for a back button that browsers lack, and logs an error each time. */
export function Overlay({ visible, titleId, onDismiss, onHidden, children }: OverlayProps): ReactNode {
  useEffect(() => {
    if (!visible) onHidden();
  }, [visible, onHidden]);
  if (!visible) return null;
  return (
    <Modal transparent aria-labelledby={titleId} onRequestClose={onDismiss}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View style={styles.bottom}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
