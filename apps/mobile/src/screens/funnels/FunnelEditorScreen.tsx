import type { Funnel } from '@slatebook/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateFunnel, useFunnel, useUpdateFunnel } from '../../api/funnels-api';
import {
  CardSkeleton,
  ChipGroup,
  EditorScreen,
  Field,
  Pill,
  QueryFallback,
  SegmentedControl,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/route-types';
import { applyServerErrors, pickChangedFields } from '../../utils/forms';
import { FunnelFields } from './components/FunnelFields';
import { useFunnelForm } from './funnel-form';

const STAGE_PRESETS = ['wedding', 'corporate', 'simple'] as const;

function NewFunnelEditor() {
  const { t } = useTranslation();
  const form = useFunnelForm({ name: '', defaultOwnerId: useMembership().id });
  const [preset, setPreset] = useState<(typeof STAGE_PRESETS)[number]>('wedding');
  const stageNames = t(`funnels.presets.${preset}.stages`, { returnObjects: true });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const createFunnel = useCreateFunnel();
  const submitForm = form.handleSubmit((values) =>
    createFunnel.mutate(
      { ...values, stageNames },
      { onSuccess: closeEditor, onError: (error) => applyServerErrors(form, error) },
    ),
  );

  return (
    <EditorScreen
      title={t('funnels.editor.newTitle')}
      errorMessage={form.formState.errors.root?.message}
      submit={{
        label: t('funnels.editor.create'),
        isLoading: createFunnel.isPending,
        onPress: () => submitForm(),
      }}
    >
      <FunnelFields control={form.control} />
      <Field label={t('funnels.editor.preset')} hint={t('funnels.editor.presetHint')}>
        <SegmentedControl
          label={t('funnels.editor.preset')}
          options={STAGE_PRESETS.map((value) => ({
            value,
            label: t(`funnels.presets.${value}.label`),
          }))}
          value={preset}
          onChange={(value) => setPreset(value)}
        />
        <ChipGroup>
          {stageNames.map((name, index) => (
            <Pill key={name} label={`${index + 1}. ${name}`} tone="violet" />
          ))}
        </ChipGroup>
      </Field>
    </EditorScreen>
  );
}

interface ExistingFunnelEditorProps {
  funnel: Funnel;
}

function ExistingFunnelEditor({ funnel }: ExistingFunnelEditorProps) {
  const { t } = useTranslation();
  const [initialValues] = useState({ name: funnel.name, defaultOwnerId: funnel.defaultOwnerId });
  const form = useFunnelForm(initialValues);
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const updateFunnel = useUpdateFunnel(funnel.id);
  const submitForm = form.handleSubmit((values) =>
    updateFunnel.mutate(pickChangedFields(initialValues, values), {
      onSuccess: closeEditor,
      onError: (error) => applyServerErrors(form, error),
    }),
  );

  return (
    <EditorScreen
      title={t('funnels.editor.editTitle')}
      errorMessage={form.formState.errors.root?.message}
      submit={{
        label: t('funnels.editor.save'),
        isLoading: updateFunnel.isPending,
        onPress: () => submitForm(),
      }}
    >
      <FunnelFields control={form.control} />
    </EditorScreen>
  );
}

export function FunnelEditorScreen({ route }: ScreenProps<'FunnelEditor'>) {
  const { t } = useTranslation();
  const funnelId = route.params?.funnelId;
  const query = useFunnel(funnelId);
  if (!funnelId) return <NewFunnelEditor />;
  if (query.data) return <ExistingFunnelEditor funnel={query.data} />;
  return (
    <EditorScreen title={t('funnels.editor.editTitle')}>
      <QueryFallback query={query} skeleton={<CardSkeleton lineCount={4} />} />
    </EditorScreen>
  );
}
