import type { Contact, ContactDetail, CustomField } from '@slatebook/contracts';
import { spacing, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCustomFields } from '../../../api/custom-fields-api';
import {
  AppText,
  Card,
  IconButton,
  IconTile,
  ListRow,
  QueryFallback,
  CardSkeleton,
  RowGroup,
} from '../../../components';
import { useFormatters, type Formatters } from '../../../hooks/useFormatters';
import { useAccess, useMembership } from '../../../hooks/useMembership';
import { usePlatformServices } from '../../../services/platform-services';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { getDateKey } from '../../../utils/dates';
import { formatPhone } from '../../../utils/phone';
import { useStartCall } from '../../calls/useStartCall';
import { ContactOpportunities } from '../../funnels/components/ContactOpportunities';
import { VideoPlayer } from '../../media/VideoPlayer';
import { ContactWorkflows } from '../../workflows/components/ContactWorkflows';

interface AddressRowProps {
  label: string;
  address: string;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
}

function AddressRow({ label, address, icon, tone, onPress }: AddressRowProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatformServices();
  function copyAddress(): void {
    sharing.copyText(address);
    showToast({ message: t('contacts.details.copied') });
  }
  return (
    <ListRow
      title={address}
      subtitle={label}
      leading={<IconTile icon={icon} tone={tone} />}
      actions={
        <IconButton
          icon={Copy}
          label={t('contacts.details.copy', { label })}
          variant="plain"
          onPress={copyAddress}
          style={styles.copyButton}
        />
      }
      onPress={onPress}
    />
  );
}

interface ValueRowProps {
  label: string;
  value: string;
}

function ValueRow({ label, value }: ValueRowProps) {
  return (
    <View style={styles.valueRow}>
      <AppText variant="secondary" style={styles.valueLabel}>
        {label}
      </AppText>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

function formatCustomValue(
  field: CustomField,
  value: string | number,
  formatters: Formatters,
): string {
  if (typeof value === 'number') {
    return value.toLocaleString(formatters.moneyFormat.locale, { maximumFractionDigits: 10 });
  }
  return field.kind === 'date' ? formatters.formatDate(value, 'long') : value;
}

interface ContactOverviewProps {
  /** A list row until the full record has loaded. */
  contact: Contact & Partial<ContactDetail>;
}

export function ContactOverview({ contact }: ContactOverviewProps) {
  const { t } = useTranslation();
  const { links } = usePlatformServices();
  const { timezone } = useMembership();
  const formatters = useFormatters();
  const startCall = useStartCall();
  const canSeeFunnels = useAccess('funnels');
  const fieldsQuery = useCustomFields();
  const fields = fieldsQuery.data ?? [];
  const ownerName = contact.ownerId ? contact.ownerName : t('contacts.editor.noOwner');

  function composeEmail(): void {
    links
      .openUrl(`mailto:${contact.email.split('@').map(encodeURIComponent).join('@')}`)
      .catch(() => showErrorToast(t('contacts.details.noMailApp')));
  }

  return (
    <>
      <RowGroup>
        {contact.phone ? (
          <AddressRow
            label={t('contacts.editor.phone')}
            address={formatPhone(contact.phone)}
            icon={Phone}
            tone="green"
            onPress={() => startCall(contact)}
          />
        ) : null}
        {contact.email ? (
          <AddressRow
            label={t('contacts.editor.email')}
            address={contact.email}
            icon={Mail}
            tone="blue"
            onPress={composeEmail}
          />
        ) : null}
      </RowGroup>
      {fields.map(({ id, label }) => {
        const asset = contact.videos?.find((video) => video.fieldId === id)?.asset;
        return (
          asset && (
            <Card key={id} style={styles.videoCard}>
              <AppText variant="caption">{label}</AppText>
              <VideoPlayer key={asset.id} asset={asset} label={label} />
            </Card>
          )
        );
      })}
      <RowGroup>
        {fields.map((field) => {
          const value = contact.customValues[field.id] ?? null;
          if (value === null || field.kind === 'video') return null;
          return (
            <ValueRow
              key={field.id}
              label={field.label}
              value={formatCustomValue(field, value, formatters)}
            />
          );
        })}
        {ownerName ? <ValueRow label={t('contacts.editor.owner')} value={ownerName} /> : null}
        <ValueRow
          label={t('contacts.editor.source')}
          value={t(`contacts.source.${contact.source}`)}
        />
        <ValueRow
          label={t('contacts.details.added')}
          value={formatters.formatRelativeDate(getDateKey(contact.createdAt, timezone), 'short')}
        />
      </RowGroup>
      {!fieldsQuery.data && Object.keys(contact.customValues).length > 0 && (
        <QueryFallback query={fieldsQuery} skeleton={<CardSkeleton />} />
      )}
      {canSeeFunnels && <ContactOpportunities contactId={contact.id} />}
      <ContactWorkflows contactId={contact.id} />
    </>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
  videoCard: { gap: spacing.sm },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  valueLabel: { width: '34%' },
  value: { flex: 1 },
});
