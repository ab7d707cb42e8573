import type { ContactImport, CustomField } from '@slatebook/contracts';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartImport } from '../../../api/contact-imports-api';
import { useCustomFields } from '../../../api/custom-fields-api';
import { getErrorMessage } from '../../../api/error-messages';
import {
  Button,
  EditorScreen,
  Field,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  SegmentedControl,
  SelectField,
} from '../../../components';
import { confirmDiscard, useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { CONTACT_TYPES } from '../../contacts/contact-schema';
import { validateMapping } from '../column-mapping';
import { ColumnMappingList } from './ColumnMappingList';

const DATE_ORDERS = ['day_first', 'month_first'] as const;
const DECIMAL_SEPARATORS = ['point', 'comma'] as const;

type Settings = Pick<ContactImport, 'columns' | 'defaultType' | 'dateOrder' | 'decimalSeparator'>;

interface ImportPreviewStepProps {
  contactImport: ContactImport;
  onRestart(): void;
}

export function ImportPreviewStep({ contactImport, onRestart }: ImportPreviewStepProps) {
  const { t } = useTranslation();
  const customFields = useCustomFields().data ?? [];
  const startImport = useStartImport(contactImport.id);
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const hasChanges = Object.keys(changes).length > 0;
  useDiscardGuard(hasChanges);
  const { columns, defaultType, dateOrder, decimalSeparator } = { ...contactImport, ...changes };
  const mappingError = validateMapping(columns);
  const startError = startImport.error ? getErrorMessage(startImport.error) : undefined;
  const changeSettings = (change: Partial<Settings>) => setChanges({ ...changes, ...change });

  function hasMappedField(kind: CustomField['kind']): boolean {
    return customFields.some(
      (field) => field.kind === kind && columns.some((column) => column.customFieldId === field.id),
    );
  }

  async function changeFile(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onRestart();
  }

  return (
    <EditorScreen
      title={t('contactFiles.title')}
      errorMessage={mappingError ? t(`contactFiles.preview.${mappingError}`) : startError}
      submit={{
        label: t('contactFiles.preview.start', { count: contactImport.rowCount }),
        disabled: mappingError !== null,
        isLoading: startImport.isPending,
        onPress: () =>
          startImport.mutate({
            ...changes,
            columns: columns.map(({ index, target, customFieldId }) => ({
              index,
              target,
              customFieldId,
            })),
          }),
      }}
    >
      <RowGroup>
        <ListRow
          title={contactImport.fileName}
          subtitle={t('contactFiles.rowCount', { count: contactImport.rowCount })}
          leading={<IconTile icon={FileSpreadsheet} />}
          actions={
            <Button
              label={t('contactFiles.preview.change')}
              variant="secondary"
              size="small"
              onPress={changeFile}
            />
          }
        />
      </RowGroup>
      <Field
        label={t('contactFiles.preview.defaultType')}
        hint={t('contactFiles.preview.defaultTypeHint')}
      >
        <SegmentedControl
          label={t('contactFiles.preview.defaultType')}
          options={CONTACT_TYPES.map((value) => ({
            value,
            label: t(`contactFiles.preview.types.${value}`),
          }))}
          value={defaultType}
          onChange={(value) => changeSettings({ defaultType: value })}
        />
      </Field>
      {hasMappedField('date') && (
        <SelectField
          label={t('contactFiles.preview.dateOrder')}
          hint={dateOrder ? undefined : t('contactFiles.preview.formatHint')}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`contactFiles.preview.dateOrders.${value}`),
          }))}
          value={dateOrder}
          onChange={(value) => changeSettings({ dateOrder: value })}
        />
      )}
      {hasMappedField('number') && (
        <SelectField
          label={t('contactFiles.preview.decimalSeparator')}
          hint={decimalSeparator ? undefined : t('contactFiles.preview.formatHint')}
          options={DECIMAL_SEPARATORS.map((value) => ({
            value,
            label: t(`contactFiles.preview.decimalSeparators.${value}`),
          }))}
          value={decimalSeparator}
          onChange={(value) => changeSettings({ decimalSeparator: value })}
        />
      )}
      <ColumnMappingList
        columns={columns}
        customFields={customFields}
        onChange={(value) => changeSettings({ columns: value })}
      />
      <Notice message={t('contactFiles.preview.matching')} />
    </EditorScreen>
  );
}
