import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useExportContacts } from '../../contact-files/useExportContacts';

/** Import for every member, and export for an owner. */
export function ContactFilesMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canExport = useAccess('owner');
  const exportContacts = useExportContacts();
  const [isOpen, setIsOpen] = useState(false);
  const importAction = {
    label: t('contacts.list.import'),
    icon: Download,
    onPress: () => navigation.navigate('ContactImport'),
  };
  if (!canExport) return <IconButton requiresNetwork {...importAction} />;
  return (
    <>
      <IconButton icon={Upload} label={t('contacts.list.files')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('contacts.list.files')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { ...importAction, description: t('contacts.list.importDescription') },
          {
            label: t('contacts.list.export'),
            description: t('contacts.list.exportDescription'),
            icon: Upload,
            onPress: exportContacts,
          },
        ]}
      />
    </>
  );
}
