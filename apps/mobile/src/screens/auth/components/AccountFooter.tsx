import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signOut } from '../../../api/account-api';
import { AppText, Button } from '../../../components';

interface AccountFooterProps {
  email: string;
  onDeleteAccount(): void;
}

export function AccountFooter({ email, onDeleteAccount }: AccountFooterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" isCentered>
        {t('auth.signedInAs', { email })}
      </AppText>
      <View style={styles.actions}>
        <Button label={t('auth.signOut')} variant="plain" size="small" onPress={signOut} />
        <Button
          label={t('settings.deletion.title')}
          variant="plain"
          size="small"
          onPress={onDeleteAccount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, marginTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
