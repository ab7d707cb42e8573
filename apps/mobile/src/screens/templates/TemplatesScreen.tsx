import type { Template } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTemplateOptions, useTemplates } from '../../api/templates-api';
import {
  Chip,
  ChipRow,
  Fab,
  NoResultsState,
  OptionSheet,
  PagedList,
  Screen,
  SearchField,
} from '../../components';
import { useAccess } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { joinDetails } from '../../utils/text';
import { listChannelOptions } from '../conversations/channels';
import { NoTemplatesState } from './components/NoTemplatesState';
import { TemplateRow } from './components/TemplateRow';
import { buildExcerpt } from './template-body';

const APPROVAL_FILTERS = [undefined, 'approved', 'pending', 'rejected'] as const;

interface ChannelFilterProps {
  channel: Template['channel'] | undefined;
  onChange(channel: Template['channel'] | undefined): void;
}

function ChannelFilter({ channel, onChange }: ChannelFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('templates.editor.channel');
  return (
    <>
      <Chip
        label={channel ? t(`templates.channel.${channel}`) : title}
        trailingIcon={ChevronDown}
        isSelected={channel && true}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={[
          { value: 'any' as const, label: t('templates.list.anyChannel') },
          ...listChannelOptions(),
        ]}
        value={channel ?? 'any'}
        isVisible={isOpen}
        onSelect={(value) => onChange(value === 'any' ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useAccess('settings');
  const [search, setSearch] = useState('');
  const [approval, setApproval] = useState<Template['approval']>();
  const [channel, setChannel] = useState<Template['channel']>();
  const query = useTemplates({ search, approval, channel });
  const variables = useTemplateOptions().data?.variables;
  const isFiltered = Boolean(search || approval || channel);
  const isEmpty = !isFiltered && !query.isPlaceholderData && query.data?.length === 0;
  const openEditor = () => navigation.navigate('TemplateEditor');
  const renderRow = useCallback(
    (template: Template) => (
      <TemplateRow
        template={template}
        subtitle={joinDetails(
          t(`templates.channel.${template.channel}`),
          buildExcerpt(template.body, variables),
        )}
        onPress={() => navigation.navigate('TemplateDetails', { templateId: template.id })}
      />
    ),
    [navigation, t, variables],
  );

  return (
    <Screen title={t('templates.list.title')} subtitle={t('templates.list.subtitle')}>
      {!isEmpty && (
        <>
          <SearchField
            placeholder={t('templates.list.search')}
            onSearch={setSearch}
            style={styles.search}
          />
          <ChipRow>
            {APPROVAL_FILTERS.map((value) => (
              <Chip
                key={value ?? 'all'}
                label={t(value ? `templates.approval.${value}` : 'templates.list.all')}
                isSelected={approval === value}
                onPress={() => setApproval(value)}
              />
            ))}
            <ChannelFilter channel={channel} onChange={setChannel} />
          </ChipRow>
        </>
      )}
      <PagedList
        query={query}
        renderRow={renderRow}
        empty={isFiltered ? <NoResultsState /> : <NoTemplatesState onCreate={openEditor} />}
        hasFab={canEdit}
      />
      {canEdit && query.data && !isEmpty && (
        <Fab label={t('templates.list.add')} onPress={openEditor} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
