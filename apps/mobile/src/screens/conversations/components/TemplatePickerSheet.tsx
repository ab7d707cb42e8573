import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components';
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
  const opensEditorRef = useRef(false);

  function openEditorIfRequested(): void {
    if (opensEditorRef.current)
      navigation.navigate('TemplateEditor', { channel: pickerProps.channel });
    opensEditorRef.current = false;
  }

  return (
    <Sheet
      title={t('conversations.composer.chooseTemplate')}
      dialogWidth={DIALOG_WIDTH}
      hasOwnScroll
      isVisible={isVisible}
      onClose={onClose}
      onHidden={openEditorIfRequested}
    >
      <TemplatePicker
        {...pickerProps}
        onSent={onClose}
        onCreate={() => {
          opensEditorRef.current = true;
          onClose();
        }}
      />
    </Sheet>
  );
}
