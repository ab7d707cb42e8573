import type { Service } from '@slatebook/contracts';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import { useResources, useServices } from '../../../api/services-api';
import { IconTile } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { getServiceTone } from '../appearance';
import { CatalogScreen } from './CatalogScreen';
import { describeService } from './service-text';

export function ServicesScreen() {
  const navigation = useAppNavigation();
  const { data: resources = [] } = useResources();

  function describeItem(service: Service) {
    const resourceText = resources
      .filter(({ id }) => service.resourceIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
    const tone = service.isArchived ? 'slate' : getServiceTone(service.colorIndex);
    return {
      subtitle: `${describeService(service)}\n${resourceText}`.trim(),
      leading: <IconTile icon={Clapperboard} tone={tone} />,
    };
  }

  return (
    <CatalogScreen
      catalog="services"
      query={useServices()}
      emptyIcon={Clapperboard}
      describeItem={describeItem}
      onEdit={(serviceId) => navigation.navigate('ServiceEditor', { serviceId })}
    />
  );
}
