import { zodResolver } from '@hookform/resolvers/zod';
import type { Appointment, Service } from '@slatebook/contracts';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getClashDetails,
  useAvailability,
  useSaveAppointment,
  useSetAvailability,
} from '../../../api/appointments-api';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMembership } from '../../../hooks/useMembership';
import { openSection } from '../../../navigation/navigation-actions';
import { showToast } from '../../../stores/toast-store';
import { applyServerErrors } from '../../../utils/forms';
import type { AppointmentEditorParams } from '../routes';
import { useCalendarTimezone } from '../useCalendarTimezone';
import {
  buildCreateRequest,
  buildUpdateRequest,
  createAppointmentSchema,
  getNewValues,
  getSavedValues,
  getSlotRequest,
  hasSlotChanged,
  type AppointmentFormValues,
} from './appointment-form';

export interface AppointmentEditorOptions {
  params: AppointmentEditorParams;
  appointment: Appointment | undefined;
  services: Service[];
}

/** The editor's form, its live availability check and its submission. */
export function useAppointmentEditor({ params, appointment, services }: AppointmentEditorOptions) {
  const { t } = useTranslation();
  const { id: ownMemberId } = useMembership();
  // Fixed while the editor is open, since the fields hold local times.
  const [timezone] = useState(useCalendarTimezone().timezone);
  const [initialValues] = useState(() =>
    appointment
      ? getSavedValues(appointment, timezone)
      : getNewValues(params, ownMemberId, timezone),
  );
  const isCancelled = appointment?.status === 'cancelled';
  const isReactivating = isCancelled && Boolean(params.isRescheduling);

  /** Whether saving `values` occupies a slot that the appointment does not hold yet. */
  function needsBookingCheck(values: AppointmentFormValues): boolean {
    if (!appointment || isReactivating) return true;
    return !isCancelled && hasSlotChanged(initialValues, values);
  }

  function getRequiredCount(values: AppointmentFormValues): number {
    if (!needsBookingCheck(values)) return 0;
    return services.find(({ id }) => id === values.serviceId)?.requiredMembers ?? 1;
  }

  const form = useForm<AppointmentFormValues>({
    resolver: zodResolver(createAppointmentSchema(getRequiredCount)),
    defaultValues: initialValues,
  });
  const { errors, isDirty } = form.formState;
  const values = form.watch();
  const closeEditor = useDiscardGuard(isDirty);
  const saveAppointment = useSaveAppointment(appointment?.id);
  const setAvailability = useSetAvailability();

  const slotRequest =
    values.memberIds.length > 0 && needsBookingCheck(values) && getSlotRequest(values);
  const slot = slotRequest ? { ...slotRequest, appointmentId: appointment?.id } : null;
  const availabilityQuery = useAvailability(slot);
  const slotKey = JSON.stringify(slot);
  const { clearErrors } = form;
  useEffect(() => clearErrors('root'), [slotKey, clearErrors]);

  function finishEditing({ id }: Appointment): void {
    closeEditor();
    if (appointment) return showToast({ message: t('calendar.editor.saved') });
    const { date } = values.schedule.start;
    openSection('Calendar', { date, highlightedId: id, openedAt: Date.now() });
  }

  function showSaveError(error: unknown): void {
    const availability = getClashDetails(error);
    if (!availability) return applyServerErrors(form, error);
    if (slot) setAvailability(slot, availability);
    const names = [...new Set(availability.clashes.map(({ name }) => name))].join(', ');
    form.setError('root', { message: t('calendar.availability.refused', { names }) });
  }

  const submitForm = form.handleSubmit((validValues) => {
    const request = appointment
      ? buildUpdateRequest(initialValues, validValues)
      : buildCreateRequest(validValues);
    saveAppointment.mutate(isReactivating ? { ...request, status: 'scheduled' } : request, {
      onSuccess: finishEditing,
      onError: showSaveError,
    });
  });

  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  return {
    form,
    values,
    timezone,
    availabilityQuery: slot ? availabilityQuery : undefined,
    errorMessage: hasFieldErrors ? t('calendar.editor.checkFields') : errors.root?.message,
    isSaving: saveAppointment.isPending,
    submitForm,
  };
}
