import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCRIM } from '@/theme';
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
  // The second tap of a double tap lands on the backdrop while the sheet is still sliding in.
  const [isOpening, setIsOpening] = useState(false);
  const frame = useSafeAreaFrame();
  return (
    <Modal
      isVisible={visible}
      onBackButtonPress={onDismiss}
      onModalWillShow={() => setIsOpening(true)}
      onModalShow={() => setIsOpening(false)}
      onModalHide={onHidden}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      // The default backdrop is an unlabelled control, and the first that a screen reader reaches.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          testID="backdrop"
          disabled={isOpening}
          onPress={onDismiss}
          style={styles.backdrop}
        />
      }
      backdropOpacity={1}
      // With either dimension set, the library stops tracking rotation, so both are needed.
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        // A flattened view has no native counterpart to receive the escape gesture.
        collapsable={false}
        style={styles.bottom}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: SCRIM },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
