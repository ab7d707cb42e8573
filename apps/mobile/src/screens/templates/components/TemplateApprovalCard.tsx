import type { Template } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApproveTemplate } from '../../../api/templates-api';
import { AppText, Button, Card, Notice } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { showToast } from '../../../stores/toast-store';
import { TemplateApprovalPill } from './TemplateApprovalPill';

interface TemplateApprovalCardProps {
  template: Template;
  onReject(): void;
}

export function TemplateApprovalCard({ template, onReject }: TemplateApprovalCardProps) {
  const { t } = useTranslation();
  const isOwner = useAccess('owner');
  const approveTemplate = useApproveTemplate();
  const { name, approval, rejectionReason } = template;
  const pendingKey = isOwner ? 'pendingForOwner' : 'pendingForMember';

  function submitApproval(): void {
    approveTemplate.mutate(template, {
      onSuccess: () => showToast({ message: t('templates.details.approvedToast', { name }) }),
    });
  }

  return (
    <Card testID="template-approval" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.name}>
            {name}
          </AppText>
          <TemplateApprovalPill approval={approval} />
        </View>
        <AppText variant="secondary">
          {t(`templates.details.${approval === 'pending' ? pendingKey : approval}`)}
        </AppText>
      </View>
      {approval === 'rejected' && (
        <Notice tone="red" title={t('templates.details.reason')} message={rejectionReason} />
      )}
      {isOwner && approval !== 'approved' && (
        <View style={styles.row}>
          {approval === 'pending' && (
            <Button
              label={t('templates.details.reject')}
              variant="secondary"
              requiresNetwork
              onPress={onReject}
              style={styles.button}
            />
          )}
          <Button
            label={t('templates.details.approve')}
            icon={Check}
            variant={approval === 'pending' ? 'primary' : 'secondary'}
            isLoading={approveTemplate.isPending}
            requiresNetwork
            onPress={submitApproval}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  // The pill wraps below a name that needs the whole width.
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
