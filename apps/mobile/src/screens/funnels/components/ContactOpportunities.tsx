import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useOpportunities } from '../../../api/opportunities-api';
import {
  AppText,
  Button,
  Card,
  ListSkeleton,
  QueryView,
  RowGroup,
  Section,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { OpportunityRow } from './OpportunityRow';

const MAX_ROW_COUNT = 5;

interface ContactOpportunitiesProps {
  contactId: string;
}

function OpportunitySection({ contactId }: ContactOpportunitiesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useOpportunities({ contactId });
  const title = t('funnels.opportunities.title');
  const addButton = (
    <Button
      label={t('common.actions.add')}
      aria-label={t('funnels.opportunity.add')}
      icon={Plus}
      variant="secondary"
      size="small"
      requiresNetwork
      onPress={() => navigation.navigate('OpportunityEditor', { contactId })}
    />
  );

  return (
    <Section title={title} trailing={addButton}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(opportunities) =>
          opportunities.length === 0 ? (
            <Card>
              <AppText variant="secondary">{t('funnels.opportunities.emptyMessage')}</AppText>
            </Card>
          ) : (
            <RowGroup>
              {opportunities.slice(0, MAX_ROW_COUNT).map((opportunity) => (
                <OpportunityRow key={opportunity.id} opportunity={opportunity} context="contact" />
              ))}
              {opportunities.length > MAX_ROW_COUNT && (
                <Button
                  label={t('funnels.opportunities.showAll')}
                  variant="plain"
                  onPress={() =>
                    navigation.navigate('Opportunities', { title, filters: { contactId } })
                  }
                />
              )}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

/** A titled section of a contact's details. Renders nothing without the `funnels` permission. */
export function ContactOpportunities({ contactId }: ContactOpportunitiesProps) {
  return useAccess('funnels') ? <OpportunitySection contactId={contactId} /> : null;
}
