import type { Resource, Service } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { useAppointment } from '../../api/appointments-api';
import { useMembers } from '../../api/members-api';
import { useResources, useServices } from '../../api/services-api';
import { AppText, CardSkeleton, EditorScreen, QueryFallback, ToggleRow } from '../../components';
import type { ScreenProps } from '../../navigation/route-types';
import { formatTimezone } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ContactPickerField } from '../contacts/components/ContactPickerField';
import { applyService } from './editor/appointment-form';
import { AllocationFields } from './editor/AllocationFields';
import { DetailFields } from './editor/DetailFields';
import { ScheduleFields } from './editor/ScheduleFields';
import { ServiceField } from './editor/ServiceField';
import { useAppointmentEditor, type AppointmentEditorOptions } from './editor/useAppointmentEditor';

interface AppointmentEditorProps extends AppointmentEditorOptions {
  title: string;
  resources: Resource[];
}

function AppointmentEditor({ title, resources, ...options }: AppointmentEditorProps) {
  const { t } = useTranslation();
  const { params, appointment, services } = options;
  const editor = useAppointmentEditor(options);
  const { form, values, timezone, availabilityQuery } = editor;
  const { errors, isSubmitted } = form.formState;
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };
  const { start } = values.schedule;
  const timezoneText = formatTimezone(timezone, start.instant ?? start.date);

  function changeService(service: Service): void {
    const previousService = services.find(({ id }) => id === values.serviceId);
    const { resourceIds, schedule } = applyService(values, service, previousService, timezone);
    form.setValue('serviceId', service.id, changeOptions);
    form.setValue('resourceIds', resourceIds, changeOptions);
    form.setValue('schedule', schedule, changeOptions);
    if (isSubmitted) void form.trigger('memberIds');
  }

  function changeContact(contactId: string): void {
    if (contactId === values.contactId) return;
    form.setValue('contactId', contactId, changeOptions);
    form.setValue('projectId', null, changeOptions);
  }

  return (
    <EditorScreen
      title={title}
      subtitle={t('calendar.timesIn', { timezone: timezoneText })}
      errorMessage={editor.errorMessage}
      submit={{
        label: t(appointment ? 'calendar.editor.save' : 'calendar.bookAppointment'),
        isLoading: editor.isSaving,
        onPress: () => editor.submitForm(),
      }}
    >
      {params.isRescheduling ? (
        <AppText variant="bodyStrong">
          {joinDetails(appointment?.serviceName, appointment?.contactName)}
        </AppText>
      ) : (
        <>
          <ServiceField
            services={services}
            value={values.serviceId}
            preselectedId={params.serviceId}
            error={errors.serviceId?.message}
            onChange={changeService}
          />
          <ContactPickerField
            label={t('calendar.editor.contact')}
            value={values.contactId}
            knownContact={
              appointment && { id: appointment.contactId, fullName: appointment.contactName }
            }
            disabled={Boolean(appointment)}
            hint={appointment && t('calendar.errors.contact_immutable')}
            error={errors.contactId?.message}
            onChange={changeContact}
          />
        </>
      )}
      <AllocationFields
        form={form}
        resources={resources}
        clashes={availabilityQuery?.data?.clashes ?? []}
      />
      <ScheduleFields
        schedule={values.schedule}
        timezone={timezone}
        availabilityQuery={availabilityQuery}
        onChange={(schedule) => form.setValue('schedule', schedule, changeOptions)}
      />
      {!params.isRescheduling && <DetailFields form={form} appointment={appointment} />}
      <ToggleRow
        isCompact
        label={t(appointment ? 'calendar.editor.notifyUpdate' : 'calendar.editor.notify')}
        value={values.notifyContact}
        onChange={(value) => form.setValue('notifyContact', value, changeOptions)}
      />
    </EditorScreen>
  );
}

export function AppointmentEditorScreen({ route }: ScreenProps<'AppointmentEditor'>) {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const appointmentQuery = useAppointment(params.appointmentId);
  const serviceQuery = useServices();
  const resourceQuery = useResources();
  const memberQuery = useMembers();
  const editTitle = t(
    params.isRescheduling ? 'calendar.details.reschedule' : 'calendar.details.edit',
  );
  const title = params.appointmentId ? editTitle : t('calendar.editor.newTitle');
  const pendingQuery = [
    ...(params.appointmentId ? [appointmentQuery] : []),
    serviceQuery,
    resourceQuery,
    memberQuery,
  ].find((query) => !query.data);

  if (pendingQuery) {
    return (
      <EditorScreen title={title}>
        <QueryFallback query={pendingQuery} skeleton={<CardSkeleton lineCount={10} />} />
      </EditorScreen>
    );
  }
  return (
    <AppointmentEditor
      title={title}
      params={params}
      appointment={appointmentQuery.data}
      services={serviceQuery.data ?? []}
      resources={resourceQuery.data ?? []}
    />
  );
}
