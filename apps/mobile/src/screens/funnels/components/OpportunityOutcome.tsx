import type { Opportunity } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import CircleX from 'lucide-react-native/icons/circle-x';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeOpportunityStatus } from '../../../api/opportunities-api';
import { useProjects } from '../../../api/projects-api';
import { Button, Notice, RowGroup, Section } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { usePlatformServices } from '../../../services/platform-services';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { ProjectRow } from '../../projects/components/ProjectRow';
import { OPPORTUNITY_STATUS_TONES } from '../opportunity-text';

interface OpportunityOutcomeProps {
  opportunity: Opportunity;
}

/** Win and lose for an open opportunity; reopen and the client's projects for a closed one. */
export function OpportunityOutcome({ opportunity }: OpportunityOutcomeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = usePlatformServices();
  const { formatDateTime } = useFormatters();
  const canCreateProject = useAccess('projects');
  const changeStatus = useChangeOpportunityStatus(opportunity.id);
  const { status, contactId, contactName } = opportunity;
  const showsProjects = status === 'won' && canCreateProject;
  const projectQuery = useProjects({ contactId, openOnly: true }, { enabled: showsProjects });
  const projects = (showsProjects && projectQuery.data) || [];
  const hasProjects = projects.length > 0;

  function openProjectEditor(): void {
    const { contactCompany, funnelName, valueMinor, eventDate, notes } = opportunity;
    navigation.navigate('ProjectEditor', {
      contactId,
      title: t('funnels.opportunity.projectTitle', {
        name: contactCompany || contactName,
        funnel: funnelName,
      }),
      valueMinor,
      shootDate: eventDate ?? undefined,
      notes,
      status: 'booked',
    });
  }

  async function offerProject(): Promise<void> {
    haptics.trigger('success');
    if (!canCreateProject) return;
    const isAccepted = await requestConfirmation({
      title: t('funnels.opportunity.projectOfferTitle'),
      message: t('funnels.opportunity.projectOfferMessage', { name: contactName }),
      confirmLabel: t('funnels.opportunity.createProject'),
      cancelLabel: t('funnels.opportunity.notNow'),
    });
    if (isAccepted) openProjectEditor();
  }

  function getButtonProps(action: 'win' | 'lose' | 'reopen', onSuccess?: () => void) {
    return {
      label: t(`funnels.opportunity.${action}`),
      isLoading: changeStatus.isPending && changeStatus.variables === action,
      disabled: changeStatus.isPending,
      requiresNetwork: true,
      style: styles.button,
      onPress: () => changeStatus.mutate(action, { onSuccess }),
    };
  }

  if (status === 'open') {
    return (
      <View style={styles.buttons}>
        <Button icon={Trophy} {...getButtonProps('win', offerProject)} />
        <Button icon={CircleX} variant="secondary" {...getButtonProps('lose')} />
      </View>
    );
  }
  return (
    <>
      <Notice
        tone={OPPORTUNITY_STATUS_TONES[status]}
        icon={status === 'won' ? Trophy : CircleX}
        title={t(`funnels.opportunity.closed.${status}`, {
          date: formatDateTime(opportunity.updatedAt),
        })}
        message={t('funnels.opportunity.closedMessage')}
      />
      {hasProjects && (
        <Section title={t('funnels.opportunity.openProjects')}>
          <RowGroup>
            {projects.map((project) => (
              <ProjectRow key={project.id} project={project} hidesContact />
            ))}
          </RowGroup>
        </Section>
      )}
      <View style={styles.buttons}>
        {showsProjects && (
          <Button
            label={t(
              `funnels.opportunity.${hasProjects ? 'createAnotherProject' : 'createProject'}`,
            )}
            variant={hasProjects ? 'secondary' : 'primary'}
            icon={Plus}
            requiresNetwork
            onPress={openProjectEditor}
            style={styles.button}
          />
        )}
        <Button icon={RotateCcw} variant="secondary" {...getButtonProps('reopen')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
