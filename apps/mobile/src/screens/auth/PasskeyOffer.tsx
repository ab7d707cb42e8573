import { spacing } from '@slatebook/design-tokens';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePasskeys } from '../../api/passkeys-api';
import { AppText, Button, Card, ChipGroup, IconTile } from '../../components';
import { usePlatformServices } from '../../services/platform-services';
import { dismissPasskeyOffer, useIsPasskeyOffered } from '../../stores/passkey-offer-store';
import { AddPasskeyButton } from './components/AddPasskeyButton';

/** The buttons move below the text when they would leave it less than this. */
const MIN_SUMMARY_WIDTH = 300;

function PasskeyOfferCard() {
  const { t } = useTranslation();
  const { data: passkeys } = usePasskeys();
  if (passkeys?.length !== 0) return null;
  return (
    <Card testID="passkey-offer" style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={KeyRound} tone="violet" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('auth.passkeys.offerTitle')}</AppText>
          <AppText variant="secondary">{t('auth.passkeys.explanation')}</AppText>
        </View>
      </View>
      <ChipGroup>
        <AddPasskeyButton size="small" />
        <Button
          label={t('auth.passkeys.notNow')}
          variant="plain"
          size="small"
          onPress={dismissPasskeyOffer}
        />
      </ChipGroup>
    </Card>
  );
}

/** Shown after a code sign-in to a user without a passkey, until it is dismissed. */
export function PasskeyOffer() {
  const { passkeys } = usePlatformServices();
  return useIsPasskeyOffered() && passkeys.isSupported() ? <PasskeyOfferCard /> : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
