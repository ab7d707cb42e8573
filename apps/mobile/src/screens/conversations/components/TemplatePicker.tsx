import type { ConversationDetail } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTemplatePreviews } from '../../../api/messages-api';
import { FormScrollView, NoResultsState, QueryView, SearchField } from '../../../components';
import { useIsWide } from '../../../hooks/useLayout';
import { NoTemplatesState } from '../../templates/components/NoTemplatesState';
import type { Channel } from '../channels';
import { TemplateChoices } from './TemplateChoices';
import { TemplateForm } from './TemplateForm';

export interface TemplatePickerProps {
  conversation: ConversationDetail;
  channel: Channel;
  projectId?: string;
  onSent(): void;
  onCreate(): void;
}

/** The list is beside the selected template on a tablet, and under it on a phone. */
export function TemplatePicker({
  conversation,
  channel,
  projectId,
  onSent,
  onCreate,
}: TemplatePickerProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const { contactId } = conversation;
  const query = useTemplatePreviews({ contactId, channel, projectId, search });
  const previews = query.data ?? [];
  const selected = previews.find(({ template }) => template.id === selectedId) ?? previews[0];

  if (search === '' && !query.isPlaceholderData && query.data?.length === 0) {
    return (
      <FormScrollView>
        <NoTemplatesState channel={channel} onCreate={onCreate} />
      </FormScrollView>
    );
  }

  const choices = selected && (
    <TemplateChoices
      query={query}
      selectedId={selected.template.id}
      omitsSelected={!isWide}
      onSelect={setSelectedId}
    />
  );
  return (
    <View style={[styles.picker, isWide && styles.columns]}>
      <View style={isWide && styles.listColumn}>
        <SearchField
          placeholder={t('conversations.picker.search')}
          onSearch={setSearch}
          style={styles.search}
        />
        {isWide && <FormScrollView>{choices}</FormScrollView>}
      </View>
      <View style={styles.formColumn}>
        {selected ? (
          <TemplateForm conversation={conversation} listedPreview={selected} onSent={onSent}>
            {!isWide && choices}
          </TemplateForm>
        ) : (
          <FormScrollView>
            <QueryView query={query}>{() => <NoResultsState />}</QueryView>
          </FormScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  picker: { flexShrink: 1, height: 620 },
  columns: { flexDirection: 'row', height: 480 },
  // Each column has its own gutters, and the two that meet overlap.
  listColumn: { flex: 1, marginRight: -spacing.gutter },
  formColumn: { flex: 1 },
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xs },
});
