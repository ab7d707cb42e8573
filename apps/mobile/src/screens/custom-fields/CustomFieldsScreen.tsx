import type { CustomField } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import {
  MAX_CUSTOM_FIELD_COUNT,
  useCustomFields,
  useReorderCustomFields,
} from '../../api/custom-fields-api';
import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  ScreenScrollView,
} from '../../components';
import { useBottomInset } from '../../hooks/usePane';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { useIsOnline } from '../../stores/connection-store';
import { showErrorToast } from '../../stores/toast-store';
import { CustomFieldRow } from './components/CustomFieldRow';

/** Just above a row's 500 ms long press, so that scrolling and swipe back are not captured. */
const PAN_ACTIVATION_DELAY_MS = 520;

interface FieldListProps {
  fields: CustomField[];
}

function FieldList({ fields }: FieldListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reorderFields = useReorderCustomFields();
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS),
    [],
  );
  const paddingBottom = useBottomInset() + spacing.gutter;
  const moveField = (from: number, to: number) =>
    reorderFields.mutate(reorderItems(fields, from, to));
  return (
    <ReorderableList
      data={fields}
      keyExtractor={(field) => field.id}
      panGesture={panGesture}
      dragEnabled={isOnline}
      onReorder={({ from, to }) => moveField(from, to)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListFooterComponent={
        <AppText variant="secondary" isCentered style={styles.hint}>
          {t('customFields.orderHint')}
        </AppText>
      }
      renderItem={({ item, index }) => (
        <CustomFieldRow
          field={item}
          index={index}
          fieldCount={fields.length}
          onMove={(toIndex) => moveField(index, toIndex)}
        />
      )}
    />
  );
}

export function CustomFieldsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCustomFields();
  const fields = query.data ?? [];
  const addButtonProps = {
    label: t('customFields.add'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () =>
      fields.length < MAX_CUSTOM_FIELD_COUNT
        ? navigation.navigate('CustomFieldEditor')
        : showErrorToast(t('customFields.errors.custom_field_limit')),
  };
  return (
    <Screen
      title={t('customFields.title')}
      actions={fields.length > 0 && <IconButton variant="primary" {...addButtonProps} />}
    >
      {fields.length > 0 ? (
        <FieldList fields={fields} />
      ) : (
        <ScreenScrollView>
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={TextCursorInput}
                title={t('customFields.emptyTitle')}
                message={t('customFields.emptyMessage')}
              >
                <Button {...addButtonProps} />
              </EmptyState>
            )}
          </QueryView>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  hint: { marginTop: spacing.sm },
});
