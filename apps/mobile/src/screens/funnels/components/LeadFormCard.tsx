import type { Funnel } from '@slatebook/contracts';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, IconButton, IconTile, ListRow, RowGroup } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { usePlatformServices } from '../../../services/platform-services';
import { showToast } from '../../../stores/toast-store';
import { useLeadFormActions } from '../useLeadFormActions';

const MIN_LABELLED_BUTTON_WIDTH = 330;

interface LeadFormCardProps {
  funnel: Funnel;
}

export function LeadFormCard({ funnel }: LeadFormCardProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatformServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const isNarrow = width / useFontScale() < MIN_LABELLED_BUTTON_WIDTH;
  const actions = useLeadFormActions(funnel.formUrl);
  const copyButtonProps = {
    label: t('funnels.form.copy'),
    icon: Copy,
    onPress: () => {
      sharing.copyText(funnel.formUrl);
      showToast({ message: t('funnels.form.copied') });
    },
  };

  return (
    <>
      <RowGroup onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ListRow
          title={t('funnels.form.title')}
          subtitle={t('funnels.form.leadCount', { count: funnel.formLeadsThisMonth })}
          subtitleLineCount={2}
          leading={<IconTile icon={Link} tone="violet" />}
          onPress={() => setIsSheetOpen(true)}
          actions={
            isNarrow ? (
              <IconButton variant="tinted" {...copyButtonProps} />
            ) : (
              <Button variant="secondary" size="small" {...copyButtonProps} />
            )
          }
        />
      </RowGroup>
      <ActionSheet
        title={t('funnels.form.title')}
        actions={actions}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
