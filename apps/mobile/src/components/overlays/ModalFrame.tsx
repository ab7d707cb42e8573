import { colors, durations, radii, spacing } from '@slatebook/design-tokens';
import { useRef, type ReactNode } from 'react';
import {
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

import { EnclosingModalContext, useModalPresentation } from './useModalPresentation';

interface ModalFrameProps {
  label: string;
  isVisible: boolean;
  /** The maximum width of a centred dialog. Without it, the frame is a bottom sheet. */
  dialogWidth?: number;
  onClose(): void;
  onHidden?(): void;
  /** An `OverlayHost`, rendered over the whole modal. */
  overlayHost?: ReactNode;
  children: ReactNode;
}

/** A native modal with a backdrop and a panel that avoids the keyboard. */
export function ModalFrame({
  label,
  isVisible,
  dialogWidth,
  onClose,
  onHidden,
  overlayHost,
  children,
}: ModalFrameProps) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const prefersReducedMotion = useReducedMotion();
  const { phase, context, completePresentation, completeDismissal } = useModalPresentation({
    isVisible,
    hasOverlayHost: Boolean(overlayHost),
    onHidden,
  });

  // The content stays as it was during the exit animation, though its data may be gone.
  const contentRef = useRef(children);
  if (isVisible) contentRef.current = children;

  if (!phase) return null;
  const isFaded = dialogWidth !== undefined || prefersReducedMotion;
  const panelStyle = dialogWidth
    ? [styles.dialog, { maxWidth: dialogWidth, marginBottom: bottom + spacing.xl }]
    : [styles.sheet, { paddingBottom: Math.max(bottom, spacing.lg) }];

  return (
    <EnclosingModalContext value={context}>
      <Modal
        aria-label={label}
        isVisible={phase !== 'dismissing'}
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
        onShow={completePresentation}
        // `onModalHide` precedes the native dismissal, which only iOS reports and has to wait for.
        {...(Platform.OS === 'ios'
          ? { onDismiss: completeDismissal }
          : { onModalHide: completeDismissal })}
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
          {overlayHost}
        </GestureHandlerRootView>
      </Modal>
    </EnclosingModalContext>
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
