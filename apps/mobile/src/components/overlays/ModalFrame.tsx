import { colors, durations, radii, spacing } from '@slatebook/design-tokens';
import { useEffect, useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerOverlay, useOverlayStore } from '../../stores/overlay-store';

/**
 * UIKit completes a dismissal after the commit that requests it, and refuses to present a modal
 * or a system picker until then. `onDismiss` does not fire for a modal that was never presented.
 */
const DISMISSAL_DELAY_MS = Platform.OS === 'ios' ? 50 : 0;

interface ModalFrameProps {
  label: string;
  isVisible: boolean;
  /** The maximum width of a centred dialog. Without it, the frame is a bottom sheet. */
  dialogWidth?: number;
  onClose(): void;
  onHidden?(): void;
  /** Rendered over the whole modal, outside the panel. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Presents one modal at a time: it waits while another is closing. */
export function ModalFrame({
  label,
  isVisible,
  dialogWidth,
  onClose,
  onHidden,
  overlay,
  children,
}: ModalFrameProps) {
  const id = useId();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const prefersReducedMotion = useReducedMotion();
  const [phase, setPhase] = useState<'unmounted' | 'presented' | 'dismissing'>('unmounted');
  const isBlocked = useOverlayStore((state) => state.closingIds.length > 0);
  const isClosing = phase === 'dismissing' || (phase === 'presented' && !isVisible);

  // The content stays as it was during the exit animation, though its data may be gone.
  const contentRef = useRef(children);
  if (isVisible) contentRef.current = children;

  useLayoutEffect(
    () => (isClosing ? registerOverlay('closingIds', id) : undefined),
    [isClosing, id],
  );
  useEffect(() => {
    // Read afresh: a modal that closes in this commit has registered since the render.
    if (!isVisible || phase !== 'unmounted' || useOverlayStore.getState().closingIds.length > 0)
      return;
    // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setPhase('presented');
  }, [isVisible, isBlocked, phase]);

  // A modal that was reopened during its dismissal does not report that it is hidden.
  const onHiddenRef = useRef(onHidden);
  onHiddenRef.current = isVisible ? undefined : onHidden;
  useEffect(() => {
    if (phase !== 'dismissing') return undefined;
    const timer = setTimeout(() => {
      setPhase('unmounted');
      onHiddenRef.current?.();
    }, DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'unmounted') return null;
  const isFaded = dialogWidth !== undefined || prefersReducedMotion;
  const panelStyle = dialogWidth
    ? [styles.dialog, { maxWidth: dialogWidth, marginBottom: bottom + spacing.xl }]
    : [styles.sheet, { paddingBottom: Math.max(bottom, spacing.lg) }];

  return (
    <Modal
      aria-label={label}
      isVisible={!isClosing}
      animationIn={isFaded ? 'fadeIn' : 'slideInUp'}
      animationOut={isFaded ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.normal}
      animationOutTiming={durations.fast}
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={1}
      backdropTransitionInTiming={durations.normal}
      backdropTransitionOutTiming={durations.fast}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      useNativeDriver
      onBackButtonPress={onClose}
      onModalHide={() => setPhase('dismissing')}
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.positioner, dialogWidth ? styles.centered : styles.bottomAligned]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, panelStyle, { marginTop: top + spacing.xl }]}
          >
            {contentRef.current}
          </View>
        </KeyboardAvoidingView>
        {overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  positioner: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  bottomAligned: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', backgroundColor: colors.surfaceMuted },
  dialog: { paddingTop: spacing.md, paddingBottom: spacing.gutter, borderRadius: radii.sheet },
  sheet: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
