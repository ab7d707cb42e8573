import { zodResolver } from '@hookform/resolvers/zod';
import type { Template, TemplateOptions } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaAsset } from '../../api/media-api';
import { useSaveTemplate, useTemplate, useTemplateOptions } from '../../api/templates-api';
import {
  CardSkeleton,
  EditorScreen,
  Field,
  FormTextField,
  Notice,
  QueryFallback,
  RowGroup,
  SegmentedControl,
  ToggleRow,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWide } from '../../hooks/useLayout';
import { useAccess } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors } from '../../utils/forms';
import { listChannelOptions, type Channel } from '../conversations/channels';
import { VideoUploadField } from '../media/VideoUploadField';
import { TemplateBodyField } from './components/TemplateBodyField';
import { TemplatePreview } from './components/TemplatePreview';
import {
  buildTemplateRequest,
  createTemplateSchema,
  getTemplateFormValues,
  hasContentChanged,
} from './template-form';

interface TemplateEditorProps {
  template?: Template;
  /** The channel that a new template starts with. */
  channel?: Channel;
  options: TemplateOptions;
}

function TemplateEditor({ template, channel, options }: TemplateEditorProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isOwner = useAccess('owner');
  const [initialValues] = useState(() => getTemplateFormValues(template ?? { channel }));
  const form = useForm({
    resolver: zodResolver(createTemplateSchema(options)),
    defaultValues: initialValues,
  });
  const { control, formState } = form;
  const values = form.watch();
  const { data: media = null } = useMediaAsset(values.mediaAssetId);
  const [isUploading, setIsUploading] = useState(false);
  const [isApprovalChecked, setIsApprovalChecked] = useState(template?.approval !== 'rejected');
  const closeEditor = useDiscardGuard(formState.isDirty || isUploading);
  const saveTemplate = useSaveTemplate(template?.id);

  const wasApproved = template?.approval === 'approved';
  const needsApproval = !wasApproved || hasContentChanged(initialValues, values);
  const approvesOnSave = isOwner && needsApproval && isApprovalChecked;
  const saveKey = approvesOnSave ? 'saveAndApprove' : 'save';

  const submitForm = form.handleSubmit((validValues) =>
    saveTemplate.mutate(
      buildTemplateRequest(template && initialValues, validValues, approvesOnSave),
      {
        onSuccess: ({ name }) => {
          closeEditor();
          showToast({ message: t('templates.editor.saved', { name }) });
        },
        onError: (error) => applyServerErrors(form, error),
      },
    ),
  );

  return (
    <EditorScreen
      title={t(template ? 'templates.editor.editTitle' : 'templates.editor.newTitle')}
      errorMessage={formState.errors.root?.message}
      submit={{
        label: t(`templates.editor.${isUploading ? 'waitingForVideo' : saveKey}`),
        disabled: isUploading,
        isLoading: saveTemplate.isPending,
        onPress: () => submitForm(),
      }}
    >
      {template?.approval === 'rejected' && (
        <Notice
          tone="amber"
          title={t('templates.details.reason')}
          message={template.rejectionReason}
        />
      )}
      <Controller
        control={control}
        name="channel"
        rules={{ deps: formState.isSubmitted ? 'body' : undefined }}
        render={({ field }) => (
          <SegmentedControl
            label={t('templates.editor.channel')}
            options={listChannelOptions()}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('templates.editor.name')}
        placeholder={t('templates.editor.namePlaceholder')}
        enterKeyHint="next"
        maxLength={100}
        onSubmitEditing={() => form.setFocus('body')}
      />
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={isWide && styles.column}>
          <TemplateBodyField form={form} options={options} />
        </View>
        <View style={[styles.stack, isWide && styles.column]}>
          <Controller
            control={control}
            name="mediaAssetId"
            render={({ field, fieldState }) => (
              <VideoUploadField
                label={t('templates.editor.video')}
                assetId={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
                onBusyChange={setIsUploading}
              />
            )}
          />
          <Field label={t('templates.preview.title')}>
            <TemplatePreview channel={values.channel} body={values.body} media={media} />
          </Field>
        </View>
      </View>
      {needsApproval && isOwner && (
        <RowGroup>
          <ToggleRow
            label={t('templates.editor.approve')}
            description={t('templates.editor.approveDescription')}
            value={isApprovalChecked}
            onChange={setIsApprovalChecked}
          />
        </RowGroup>
      )}
      {needsApproval && !isOwner && (
        <Notice
          tone={wasApproved ? 'amber' : 'blue'}
          message={t(`templates.editor.${wasApproved ? 'losesApproval' : 'needsApproval'}`)}
        />
      )}
    </EditorScreen>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const { t } = useTranslation();
  const { templateId, channel } = route.params ?? {};
  const templateQuery = useTemplate(templateId);
  const optionsQuery = useTemplateOptions();
  if (optionsQuery.data && (!templateId || templateQuery.data)) {
    return (
      <TemplateEditor template={templateQuery.data} channel={channel} options={optionsQuery.data} />
    );
  }
  return (
    <EditorScreen
      title={t(templateId ? 'templates.editor.editTitle' : 'templates.editor.newTitle')}
    >
      <QueryFallback
        query={optionsQuery.data ? templateQuery : optionsQuery}
        skeleton={<CardSkeleton lineCount={8} />}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.gutter },
  column: { flex: 1 },
});
