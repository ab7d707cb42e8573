import type { Opportunity } from '@slatebook/contracts';

import { RowGroup } from '../../../components';
import { formatPhone } from '../../../utils/phone';
import { ClientRow } from '../../projects/components/ClientRow';

interface OpportunityContactCardProps {
  opportunity: Opportunity;
}

export function OpportunityContactCard({ opportunity }: OpportunityContactCardProps) {
  const { contactId: id, contactName: fullName, contactPhone: phone } = opportunity;
  const subtitle = opportunity.contactCompany || opportunity.contactEmail || formatPhone(phone);
  return (
    <RowGroup>
      <ClientRow contact={{ id, fullName, phone }} subtitle={subtitle} />
    </RowGroup>
  );
}
