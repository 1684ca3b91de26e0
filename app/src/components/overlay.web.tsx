import { useEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SCRIM } from '@/theme';
import type { OverlayProps } from './overlay';

function OpenOverlay({ titleId, onDismiss, children }: OverlayProps): ReactNode {
  // Modal records the opener in an effect, by which time the page's heading has taken the focus.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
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

/** Avoids react-native-modal, which calls `BackHandler` and so logs an error in a browser. */
export function Overlay(props: OverlayProps): ReactNode {
  const { visible, onHidden } = props;
  useEffect(() => {
    if (!visible) onHidden();
  }, [visible, onHidden]);
  return visible && <OpenOverlay {...props} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
