import type { Funnel } from '@slatebook/contracts';
import FunnelIcon from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFunnels } from '../../api/funnels-api';
import { IconButton, IconTile, ListRow, PagedList, Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import { NoFunnelsState } from './components/NoFunnelsState';

export function FunnelsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const query = useFunnels();
  const selectedId = useOpenDetail()?.params?.funnelId;

  const renderRow = useCallback(
    ({ id, name, openCount, openValueMinor }: Funnel) => (
      <ListRow
        title={name}
        subtitle={t('funnels.summary.open', {
          count: openCount,
          value: formatMoney(openValueMinor),
        })}
        subtitleLineCount={2}
        leading={<IconTile icon={FunnelIcon} tone="violet" size={40} />}
        hasChevron
        isSelected={id === selectedId}
        onPress={() => navigation.navigate('FunnelDetails', { funnelId: id })}
      />
    ),
    [formatMoney, navigation, selectedId, t],
  );

  return (
    <Screen
      title={t('common.sections.Funnels')}
      subtitle={t('funnels.list.subtitle')}
      actions={
        <IconButton
          icon={Plus}
          label={t('funnels.list.add')}
          variant="primary"
          requiresNetwork
          onPress={() => navigation.navigate('FunnelEditor')}
        />
      }
    >
      <PagedList query={query} renderRow={renderRow} empty={<NoFunnelsState />} />
    </Screen>
  );
}
