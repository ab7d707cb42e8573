import type { Contact, CustomField } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup } from '../../../components';
import { useFormatters, type Formatters } from '../../../hooks/useFormatters';
import { useMembership } from '../../../hooks/useMembership';
import { getDateKey } from '../../../utils/dates';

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

interface ContactFieldValuesProps {
  contact: Contact & { ownerName?: string | null };
  fields: CustomField[];
}

/** The custom values except videos, then the owner, the source and the creation date. */
export function ContactFieldValues({ contact, fields }: ContactFieldValuesProps) {
  const { t } = useTranslation();
  const { timezone } = useMembership();
  const formatters = useFormatters();
  const ownerName = contact.ownerId ? contact.ownerName : t('contacts.editor.noOwner');
  return (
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
  );
}

const styles = StyleSheet.create({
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
