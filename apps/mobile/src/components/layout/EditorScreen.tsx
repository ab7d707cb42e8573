import { useNavigation } from '@react-navigation/native';
import { colors, radii, shadows, sizes, spacing } from '@slatebook/design-tokens';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useLayout';
import { PaneContext, type Pane } from '../../hooks/usePane';
import { useIsOnline } from '../../stores/connection-store';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { FormScrollView } from './FormScrollView';
import { PageBackground } from './PageBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface EditorScreenProps extends ScreenHeaderProps {
  /** The main button, pinned above the keyboard and disabled while offline. */
  submit?: ButtonProps;
  /** An error that belongs to no field. */
  errorMessage?: string;
  children: ReactNode;
}

/** The frame of a form: the whole screen on a phone, a centred dialog on a tablet. */
export function EditorScreen({
  submit,
  errorMessage,
  children,
  ...headerProps
}: EditorScreenProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const [submitCount, setSubmitCount] = useState(0);
  const pane = useMemo<Pane>(
    () => ({ backControl: isWide ? 'close' : 'back', hasTabBar: false, goBack }),
    [isWide, goBack],
  );
  const dialogInsets = { marginTop: top + spacing.xl, marginBottom: bottom + spacing.xl };
  const pageInsets = { paddingTop: top + spacing.md, paddingBottom: Math.max(bottom, spacing.lg) };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, isWide && styles.backdrop]}>
      <View style={isWide ? [styles.dialog, dialogInsets] : [styles.container, pageInsets]}>
        <PageBackground />
        <PaneContext value={pane}>
          <ScreenHeader {...headerProps} />
          <FormScrollView submitCount={submitCount}>{children}</FormScrollView>
        </PaneContext>
        <View style={styles.footer}>
          {!isOnline && (
            <Notice tone="amber" icon={WifiOff} message={t('common.offline.editing')} />
          )}
          {isOnline && errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
          {submit && (
            <Button
              requiresNetwork
              {...submit}
              onPress={(event) => {
                setSubmitCount(submitCount + 1);
                submit.onPress?.(event);
              }}
            />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  dialog: {
    flexShrink: 1,
    width: sizes.formWidth,
    overflow: 'hidden',
    paddingVertical: spacing.gutter,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
