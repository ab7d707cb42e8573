import Code from 'lucide-react-native/icons/code';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components';
import { usePlatformServices } from '../../services/platform-services';
import { showErrorToast, showToast } from '../../stores/toast-store';

export function useLeadFormActions(formUrl: string): SheetAction[] {
  const { t } = useTranslation();
  const { sharing, links } = usePlatformServices();
  return [
    {
      label: t('funnels.form.share'),
      icon: Share,
      worksOffline: true,
      onPress: () =>
        void sharing.shareText(formUrl).catch(() => showErrorToast(t('funnels.form.shareFailed'))),
    },
    {
      label: t('funnels.form.open'),
      icon: ExternalLink,
      onPress: () =>
        void links.openUrl(formUrl).catch(() => showErrorToast(t('funnels.form.openFailed'))),
    },
    {
      label: t('funnels.form.embed'),
      description: t('funnels.form.embedDescription'),
      icon: Code,
      worksOffline: true,
      onPress: () => {
        sharing.copyText(
          `<iframe src="${formUrl}" title="${t('funnels.form.title')}" style="width: 100%; height: 900px; border: 0"></iframe>`,
        );
        showToast({ message: t('funnels.form.embedCopied') });
      },
    },
  ];
}
