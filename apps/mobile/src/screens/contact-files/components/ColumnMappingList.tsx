import type { CustomField, ImportColumn } from '@slatebook/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, OptionSheet, Pill, RowGroup, Section } from '../../../components';
import { BUILT_IN_TARGETS, getTargetValue, setTargetValue } from '../column-mapping';

interface ColumnMappingListProps {
  columns: ImportColumn[];
  customFields: CustomField[];
  onChange(columns: ImportColumn[]): void;
}

export function ColumnMappingList({ columns, customFields, onChange }: ColumnMappingListProps) {
  const { t } = useTranslation();
  // The column outlives `isSheetOpen`, so the sheet keeps its title while it animates out.
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // An Outlook export has about 90 columns, most of them empty.
  const filledColumns = columns.filter(({ samples }) => samples.length > 0);
  const emptyCount = columns.length - filledColumns.length;
  const customFieldLabel = t('contactFiles.targets.custom_field');
  const options = [
    ...BUILT_IN_TARGETS.map((value) => ({ value, label: t(`contactFiles.targets.${value}`) })),
    ...customFields.map(({ id, label }) => ({ value: id, label, description: customFieldLabel })),
  ];

  function getHeader({ header, index }: ImportColumn): string {
    return header || t('contactFiles.preview.unnamedColumn', { number: index + 1 });
  }

  function getTargetLabel(column: ImportColumn): string {
    return options.find(({ value }) => value === getTargetValue(column))?.label ?? customFieldLabel;
  }

  function changeTarget(value: string): void {
    onChange(
      columns.map((column) =>
        column.index === editedColumn?.index ? setTargetValue(column, value) : column,
      ),
    );
  }

  return (
    <Section title={t('contactFiles.preview.columns')}>
      <AppText variant="secondary">{t('contactFiles.preview.columnsHint')}</AppText>
      <RowGroup>
        {filledColumns.map((column) => (
          <ListRow
            key={column.index}
            aria-label={`${getHeader(column)}: ${getTargetLabel(column)}`}
            accessibilityHint={column.samples.join(', ')}
            title={getHeader(column)}
            titleLineCount={3}
            subtitle={column.samples.join(', ')}
            subtitleLineCount={2}
            trailing={
              <View style={styles.target}>
                <Pill
                  label={getTargetLabel(column)}
                  tone={column.target === 'ignore' ? 'slate' : 'blue'}
                  trailingIcon={ChevronDown}
                />
              </View>
            }
            onPress={() => {
              setEditedColumn(column);
              setIsSheetOpen(true);
            }}
          />
        ))}
      </RowGroup>
      {emptyCount > 0 && (
        <AppText variant="secondary">
          {t('contactFiles.preview.emptyColumns', { count: emptyCount })}
        </AppText>
      )}
      <OptionSheet
        title={t('contactFiles.preview.targetTitle', {
          header: editedColumn && getHeader(editedColumn),
        })}
        options={options}
        value={editedColumn && getTargetValue(editedColumn)}
        isVisible={isSheetOpen}
        onSelect={changeTarget}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '50%' },
});
