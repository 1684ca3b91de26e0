import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useReducedMotion } from './use-reduced-motion';

export interface OverlayProps {
  visible: boolean;
  titleId: string;
  /** A press outside, Android's back button, Escape or VoiceOver's scrub. */
  onDismiss(): void;
  onHidden(): void;
  children: ReactNode;
}

export function Overlay({ visible, onDismiss, onHidden, children }: OverlayProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const frame = useSafeAreaFrame();
  return (
    <Modal
      isVisible={visible}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      backdropOpacity={0.5}
      // With either dimension set, the library stops tracking rotation, so both are needed.
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onDismiss} style={styles.bottom}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
