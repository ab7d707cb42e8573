import { useTranslation } from 'react-i18next';

import { useResources } from '../../../api/services-api';
import { IconTile } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { RESOURCE_ICONS } from '../appearance';
import { CatalogScreen } from './CatalogScreen';

export function ResourcesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CatalogScreen
      catalog="resources"
      query={useResources()}
      emptyIcon={RESOURCE_ICONS.camera}
      describeItem={({ kind }) => ({
        subtitle: t(`services.kind.${kind}`),
        leading: <IconTile icon={RESOURCE_ICONS[kind]} tone="slate" />,
      })}
      onEdit={(resourceId) => navigation.navigate('ResourceEditor', { resourceId })}
    />
  );
}
