import type { ConversationDetail, TemplatePreview } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTemplatePreviews } from '../../../api/messages-api';
import {
  Button,
  EmptyState,
  fetchNextPageIfIdle,
  FormScrollView,
  IconTile,
  ListRow,
  NoResultsState,
  QueryView,
  RowGroup,
  SearchField,
  Sheet,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { joinDetails } from '../../../utils/text';
import { THUMBNAIL_ASPECT_RATIO, VideoThumbnail } from '../../media/VideoThumbnail';
import { TemplateApprovalPill } from '../../templates/components/TemplateApprovalPill';
import { CHANNEL_ICONS, type Channel } from '../channels';
import { TemplateForm } from './TemplateForm';

const THUMBNAIL_WIDTH = 64;

interface TemplateOptionProps {
  preview: TemplatePreview;
  onPress(): void;
}

function TemplateOption({ preview: { template, text }, onPress }: TemplateOptionProps) {
  const { t } = useTranslation();
  const { name, media, channel, approval } = template;
  return (
    <ListRow
      title={name}
      subtitle={
        approval === 'approved'
          ? joinDetails(media && t('conversations.list.video'), text)
          : t('conversations.picker.notSendable')
      }
      leading={
        media ? (
          <VideoThumbnail asset={media} width={THUMBNAIL_WIDTH} />
        ) : (
          <View style={styles.iconFrame}>
            <IconTile
              icon={CHANNEL_ICONS[channel]}
              size={THUMBNAIL_WIDTH / THUMBNAIL_ASPECT_RATIO}
            />
          </View>
        )
      }
      trailing={<TemplateApprovalPill approval={approval} />}
      onPress={onPress}
    />
  );
}

interface NoTemplatesStateProps {
  channel: Channel;
  onCreate(): void;
}

function NoTemplatesState({ channel, onCreate }: NoTemplatesStateProps) {
  const { t } = useTranslation();
  const canCreate = useAccess('settings');
  return (
    <EmptyState
      icon={LayoutTemplate}
      title={t(`conversations.picker.emptyTitle.${channel}`)}
      message={t(
        `conversations.picker.${canCreate ? 'emptyMessage' : 'emptyMessageWithoutAccess'}`,
      )}
    >
      {canCreate && (
        <Button
          label={t('conversations.picker.create')}
          icon={Plus}
          requiresNetwork
          onPress={onCreate}
        />
      )}
    </EmptyState>
  );
}

interface PickerProps {
  conversation: ConversationDetail;
  channel: Channel;
  projectId?: string;
  onClose(): void;
}

function TemplatePicker({
  conversation,
  channel,
  projectId,
  onClose,
  onCreate,
}: PickerProps & NoTemplatesStateProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const { contactId } = conversation;
  const query = useTemplatePreviews({ contactId, channel, projectId, search });
  const previews = query.data ?? [];
  const selected = previews.find(({ template }) => template.id === selectedId) ?? previews[0];
  const others = previews.filter((preview) => preview !== selected);

  return (
    <View style={styles.picker}>
      <SearchField
        placeholder={t('conversations.picker.search')}
        onSearch={setSearch}
        style={styles.search}
      />
      {selected ? (
        <TemplateForm conversation={conversation} listedPreview={selected} onSent={onClose}>
          {others.length > 0 && (
            <RowGroup>
              {others.map((preview) => (
                <TemplateOption
                  key={preview.template.id}
                  preview={preview}
                  onPress={() => setSelectedId(preview.template.id)}
                />
              ))}
            </RowGroup>
          )}
          {query.hasNextPage && (
            <Button
              label={t('conversations.picker.showMore')}
              variant="plain"
              isLoading={query.isFetchingNextPage}
              onPress={() => fetchNextPageIfIdle(query)}
            />
          )}
        </TemplateForm>
      ) : (
        <FormScrollView>
          <QueryView query={query}>
            {() =>
              search ? (
                <NoResultsState />
              ) : (
                <NoTemplatesState channel={channel} onCreate={onCreate} />
              )
            }
          </QueryView>
        </FormScrollView>
      )}
    </View>
  );
}

interface TemplatePickerSheetProps extends PickerProps {
  isVisible: boolean;
}

export function TemplatePickerSheet({ isVisible, ...pickerProps }: TemplatePickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const opensEditorRef = useRef(false);

  function openEditorIfRequested(): void {
    if (opensEditorRef.current) navigation.navigate('TemplateEditor');
    opensEditorRef.current = false;
  }

  return (
    <Sheet
      title={t('conversations.composer.chooseTemplate')}
      hasOwnScroll
      isVisible={isVisible}
      onClose={pickerProps.onClose}
      onHidden={openEditorIfRequested}
    >
      <TemplatePicker
        {...pickerProps}
        onCreate={() => {
          opensEditorRef.current = true;
          pickerProps.onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  picker: { flexShrink: 1, height: 620 },
  iconFrame: { width: THUMBNAIL_WIDTH, alignItems: 'center' },
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
