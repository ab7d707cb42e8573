import type { CustomField } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useDeleteCustomField } from '../../../api/custom-fields-api';
import { ActionMenu, buildMoveActions, cardStyle, IconTile, ListRow } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { usePlatformServices } from '../../../services/platform-services';
import { showToast } from '../../../stores/toast-store';
import { joinDetails } from '../../../utils/text';
import { KIND_APPEARANCES } from '../field-kinds';
import { useConfirmRemoval } from '../useConfirmRemoval';

interface CustomFieldRowProps {
  field: CustomField;
  index: number;
  fieldCount: number;
  onMove(toIndex: number): void;
}

export function CustomFieldRow({ field, index, fieldCount, onMove }: CustomFieldRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = usePlatformServices();
  const startDrag = useReorderableDrag();
  const confirmRemoval = useConfirmRemoval();
  const deleteField = useDeleteCustomField(field.id);
  const { label, kind } = field;
  const openEditor = () => navigation.navigate('CustomFieldEditor', { fieldId: field.id });

  async function removeField(): Promise<void> {
    if (!(await confirmRemoval(field))) return;
    deleteField.mutate(undefined, {
      onSuccess: () => showToast({ message: t('customFields.removal.removed', { label }) }),
    });
  }

  return (
    <View style={[cardStyle, styles.card]}>
      <ListRow
        title={label}
        subtitle={joinDetails(
          t(`customFields.kind.${kind}`),
          kind === 'select' && t('customFields.optionCount', { count: field.options.length }),
          field.required && t('customFields.required'),
        )}
        subtitleLineCount={2}
        leading={<IconTile {...KIND_APPEARANCES[kind]} />}
        onPress={openEditor}
        onLongPress={() => {
          haptics.trigger('lift');
          startDrag();
        }}
        actions={
          <ActionMenu
            title={label}
            label={t('customFields.actions', { label })}
            variant="plain"
            actions={[
              { label: t('common.actions.edit'), icon: Pencil, onPress: openEditor },
              ...buildMoveActions(index, fieldCount, onMove),
              {
                label: t('common.actions.remove'),
                icon: Trash,
                isDestructive: true,
                onPress: removeField,
              },
            ]}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
