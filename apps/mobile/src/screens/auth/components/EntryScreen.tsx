import { colors, spacing } from '@slatebook/design-tokens';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BrandMark, FormScrollView, Notice, PageBackground } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';

const MAX_WIDTH = 440;

export interface OnboardingStepProps {
  /** The account's actions, shown under the step. */
  footer: ReactNode;
}

interface EntryScreenProps {
  title: string;
  subtitle?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The frame of the screens before a workspace is open. */
export function EntryScreen({ title, subtitle, errorMessage, children }: EntryScreenProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PageBackground />
      <FormScrollView
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
      >
        <View style={styles.topSpacer} />
        <BrandMark size={64} />
        <View style={styles.titles}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          {subtitle ? <AppText color={colors.textSecondary}>{subtitle}</AppText> : null}
        </View>
        {!isOnline && <Notice tone="amber" icon={WifiOff} message={t('auth.offline')} />}
        {isOnline && errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
        {children}
        <View style={styles.bottomSpacer} />
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center', gap: 14 },
  titles: { gap: spacing.md, marginTop: 10, marginBottom: spacing.lg },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
});
