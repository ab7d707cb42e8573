import type { Funnel, Opportunity } from '@slatebook/contracts';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFunnels } from '../../api/funnels-api';
import { useOpportunity, useSaveOpportunity } from '../../api/opportunities-api';
import {
  CardSkeleton,
  DateField,
  EditorScreen,
  FieldRow,
  FormMoneyField,
  FormTextField,
  QueryFallback,
  SelectField,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors, pickChangedFields } from '../../utils/forms';
import { ContactPickerField } from '../contacts/components/ContactPickerField';
import { NoFunnelsState } from './components/NoFunnelsState';
import { getFirstStageId, getOpportunityValues, useOpportunityForm } from './opportunity-form';

const MAX_NOTES_LENGTH = 5000;

function buildOptions(records: { id: string; name: string }[] = []) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

interface OpportunityEditorProps {
  title: string;
  /** A saved opportunity, or the presets of a new one. */
  source: Partial<Opportunity>;
  funnels: Funnel[];
}

function OpportunityEditor({ title, source, funnels }: OpportunityEditorProps) {
  const { t } = useTranslation();
  const isSaved = source.id !== undefined;
  const [initialValues] = useState(() => getOpportunityValues(source, funnels));
  const form = useOpportunityForm(initialValues, useFormatters().moneyFormat);
  const { control } = form;
  const funnelId = useWatch({ control, name: 'funnelId' });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const saveOpportunity = useSaveOpportunity(source.id);
  const submitForm = form.handleSubmit((values) =>
    saveOpportunity.mutate(isSaved ? pickChangedFields(initialValues, values) : values, {
      onSuccess: () => {
        closeEditor();
        showToast({ message: t('funnels.opportunity.saved') });
      },
      onError: (error) => applyServerErrors(form, error),
    }),
  );

  return (
    <EditorScreen
      title={title}
      subtitle={source.contactName}
      errorMessage={form.formState.errors.root?.message}
      submit={{
        label: t('funnels.opportunity.submit'),
        isLoading: saveOpportunity.isPending,
        onPress: () => submitForm(),
      }}
    >
      {!isSaved && (
        <Controller
          control={control}
          name="contactId"
          render={({ field, fieldState }) => (
            <ContactPickerField
              label={t('funnels.opportunity.contact')}
              error={fieldState.error?.message}
              newContactType="lead"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FieldRow>
        {!isSaved && (
          <Controller
            control={control}
            name="funnelId"
            render={({ field, fieldState }) => (
              <SelectField
                label={t('funnels.opportunity.funnel')}
                error={fieldState.error?.message}
                options={buildOptions(funnels)}
                value={field.value}
                onChange={(nextFunnelId) => {
                  field.onChange(nextFunnelId);
                  form.setValue('stageId', getFirstStageId(funnels, nextFunnelId));
                }}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="stageId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('funnels.opportunity.stage')}
              error={fieldState.error?.message}
              options={buildOptions(funnels.find(({ id }) => id === funnelId)?.stages)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      <FieldRow>
        <FormMoneyField
          control={control}
          name="valueMinor"
          label={t('funnels.opportunity.value')}
        />
        <Controller
          control={control}
          name="eventDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t('funnels.opportunity.eventDate')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label={t('funnels.opportunity.notes')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </EditorScreen>
  );
}

export function OpportunityEditorScreen({ route }: ScreenProps<'OpportunityEditor'>) {
  const { t } = useTranslation();
  const { opportunityId, ...presets } = route.params ?? {};
  const opportunityQuery = useOpportunity(opportunityId);
  const funnelsQuery = useFunnels();
  const source = opportunityId ? opportunityQuery.data : presets;
  const title = t(opportunityId ? 'funnels.opportunity.editTitle' : 'funnels.opportunity.newTitle');

  if (source && funnelsQuery.data?.length) {
    return <OpportunityEditor title={title} source={source} funnels={funnelsQuery.data} />;
  }
  return (
    <EditorScreen title={title}>
      {source && funnelsQuery.data ? (
        <NoFunnelsState />
      ) : (
        <QueryFallback
          query={source ? funnelsQuery : opportunityQuery}
          skeleton={<CardSkeleton lineCount={6} />}
        />
      )}
    </EditorScreen>
  );
}
