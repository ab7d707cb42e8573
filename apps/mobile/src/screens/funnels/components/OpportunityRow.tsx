import type { Opportunity } from '@slatebook/contracts';
import FunnelIcon from 'lucide-react-native/icons/funnel';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { joinDetails } from '../../../utils/text';
import { describeTimeInStage, OPPORTUNITY_STATUS_TONES } from '../opportunity-text';

/** A longer amount goes under the name, which it would otherwise squeeze on a small phone. */
const MAX_TRAILING_VALUE_LENGTH = 10;

interface OpportunityRowProps {
  opportunity: Opportunity;
  /** What the surrounding screen already names, and the row therefore omits. */
  context?: 'stage' | 'contact';
}

export const OpportunityRow = memo(function OpportunityRow({
  opportunity,
  context,
}: OpportunityRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { id, contactName, funnelName, stageName, status, updatedAt, valueMinor } = opportunity;
  const valueText = valueMinor > 0 ? formatMoney(valueMinor) : '';
  const isValueLong = valueText.length > MAX_TRAILING_VALUE_LENGTH;
  const value = valueText !== '' && <AppText variant="bodyStrong">{valueText}</AppText>;
  const closedText =
    status !== 'open' &&
    t(`funnels.opportunity.closed.${status}`, { date: formatDateTime(updatedAt) });

  function getSubtitle(): string {
    if (context === 'stage') return closedText || describeTimeInStage(opportunity);
    if (context === 'contact') return closedText || stageName;
    return closedText || joinDetails(funnelName, stageName);
  }

  return (
    <ListRow
      title={context === 'contact' ? funnelName : contactName}
      titleTrailing={!isValueLong && value}
      subtitle={getSubtitle()}
      subtitleLineCount={2}
      leading={
        context === 'contact' ? (
          <IconTile icon={FunnelIcon} tone={OPPORTUNITY_STATUS_TONES[status]} />
        ) : (
          <Avatar name={contactName} size={36} />
        )
      }
      onPress={() => navigation.navigate('OpportunityDetails', { opportunityId: id })}
    >
      {isValueLong && value}
    </ListRow>
  );
});
