import type { Appointment } from '@slatebook/contracts';
import MapPin from 'lucide-react-native/icons/map-pin';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Avatar, IconTile, ListRow, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { usePlatformServices } from '../../../services/platform-services';
import { showErrorToast } from '../../../stores/toast-store';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';

interface AppointmentLinksProps {
  appointment: Appointment;
}

/** The contact, the project and the address. */
export function AppointmentLinks({ appointment }: AppointmentLinksProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { links } = usePlatformServices();
  const { contactId, contactName, isContactVisible, projectId, projectTitle, address } =
    appointment;

  function openMap(): void {
    links
      .openUrl(MAP_SEARCH_URL + encodeURIComponent(address))
      .catch(() => showErrorToast(t('calendar.details.noMapsApp')));
  }

  return (
    <RowGroup>
      <ListRow
        title={contactName}
        subtitle={t('calendar.editor.contact')}
        leading={<Avatar name={contactName} size={36} />}
        hasChevron={isContactVisible}
        onPress={
          isContactVisible ? () => navigation.navigate('ContactDetails', { contactId }) : undefined
        }
      />
      {projectId && projectTitle ? (
        <ListRow
          title={projectTitle}
          subtitle={t('calendar.editor.project')}
          leading={<IconTile icon={SquareKanban} tone="violet" />}
          hasChevron
          onPress={() => navigation.navigate('ProjectDetails', { projectId })}
        />
      ) : null}
      {address ? (
        <ListRow
          title={t('calendar.editor.address')}
          subtitle={address}
          subtitleLineCount={10}
          accessibilityHint={t('calendar.details.openInMaps')}
          leading={<IconTile icon={MapPin} tone="teal" />}
          hasChevron
          onPress={openMap}
        />
      ) : null}
    </RowGroup>
  );
}
