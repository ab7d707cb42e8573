import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { TemplatePicker, type TemplatePickerProps } from './TemplatePicker';

const DIALOG_WIDTH = 800;

interface TemplatePickerSheetProps extends Omit<TemplatePickerProps, 'onSent' | 'onCreate'> {
  isVisible: boolean;
  onClose(): void;
}

export function TemplatePickerSheet({
  isVisible,
  onClose,
  ...pickerProps
}: TemplatePickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet
      title={t('conversations.composer.chooseTemplate')}
      dialogWidth={DIALOG_WIDTH}
      hasOwnScroll
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <TemplatePicker
        {...pickerProps}
        onSent={onClose}
        onCreate={() => {
          deferAction(() =>
            navigation.navigate('TemplateEditor', { channel: pickerProps.channel }),
          );
          onClose();
        }}
      />
    </Sheet>
  );
}
