import type { Appointment, AvailabilityCheckRequest, Service } from '@slatebook/contracts';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/mini';

import { i18n } from '../../../i18n';
import { pickChangedFields } from '../../../utils/forms';
import { textSchema } from '../../../utils/schemas';
import { convertToInterval, convertToSlot, getLength } from '../day-geometry';
import { getActiveMemberIds } from '../member-count';
import type { AppointmentEditorParams } from '../routes';
import { HOUR_MS, MINUTE_MS } from '../wall-clock';
import {
  createSchedule,
  createTimeInput,
  getDefaultStart,
  getScheduleInterval,
  type Schedule,
} from './schedule';

export interface AppointmentFormValues {
  serviceId: string;
  contactId: string;
  projectId: string | null;
  memberIds: string[];
  resourceIds: string[];
  schedule: Schedule;
  address: string;
  notes: string;
  notifyContact: boolean;
}

export type AppointmentForm = UseFormReturn<AppointmentFormValues>;

/** `getRequiredCount` gives the number of members that the values must have. */
export function createAppointmentSchema(
  getRequiredCount: (values: AppointmentFormValues) => number,
) {
  return z
    .object({
      serviceId: z.string().check(z.minLength(1, i18n.t('calendar.editor.serviceRequired'))),
      contactId: z.string().check(z.minLength(1, i18n.t('calendar.editor.contactRequired'))),
      projectId: z.nullable(z.string()),
      memberIds: z.array(z.string()),
      resourceIds: z.array(z.string()),
      // The fields show their own error as soon as it occurs.
      schedule: z.custom<Schedule>((value) => getScheduleInterval(value as Schedule), {
        abort: false,
      }),
      address: textSchema,
      notes: textSchema,
      notifyContact: z.boolean(),
    })
    .check(
      z.superRefine((values, context) => {
        const count = getRequiredCount(values);
        if (values.memberIds.length >= count) return;
        const message = i18n.t('calendar.editor.memberRequired', { count });
        context.addIssue({ code: 'custom', path: ['memberIds'], message });
      }),
    );
}

export function getNewValues(
  params: AppointmentEditorParams,
  ownMemberId: string,
  timezone: string,
): AppointmentFormValues {
  const start = params.startUtc
    ? createTimeInput(Date.parse(params.startUtc), timezone)
    : getDefaultStart(params.date, timezone, Date.now());
  return {
    serviceId: '',
    contactId: params.contactId ?? '',
    projectId: params.projectId ?? null,
    memberIds: [params.memberId ?? ownMemberId],
    resourceIds: params.resourceId ? [params.resourceId] : [],
    schedule: createSchedule(start, HOUR_MS, timezone),
    address: '',
    notes: '',
    notifyContact: true,
  };
}

export function getSavedValues(appointment: Appointment, timezone: string): AppointmentFormValues {
  const { serviceId, contactId, projectId, resourceIds, address, notes } = appointment;
  const interval = convertToInterval(appointment);
  const start = createTimeInput(interval.start, timezone);
  return {
    serviceId,
    contactId,
    projectId,
    memberIds: getActiveMemberIds(appointment),
    resourceIds,
    schedule: createSchedule(start, getLength(interval), timezone),
    address,
    notes,
    notifyContact: true,
  };
}

/** Takes the duration of `service`, and replaces the resources of `previousService` with its own. */
export function applyService(
  values: AppointmentFormValues,
  service: Service,
  previousService: Service | undefined,
  timezone: string,
): Pick<AppointmentFormValues, 'serviceId' | 'resourceIds' | 'schedule'> {
  const keptIds = values.resourceIds.filter((id) => !previousService?.resourceIds.includes(id));
  return {
    serviceId: service.id,
    resourceIds: [...new Set([...keptIds, ...service.resourceIds])],
    schedule: createSchedule(values.schedule.start, service.durationMin * MINUTE_MS, timezone),
  };
}

/** The fields that decide availability, or null while they are incomplete or invalid. */
export function getSlotRequest(
  values: Pick<AppointmentFormValues, 'serviceId' | 'memberIds' | 'resourceIds' | 'schedule'>,
): AvailabilityCheckRequest | null {
  const interval = getScheduleInterval(values.schedule);
  if (!interval || !values.serviceId) return null;
  return {
    serviceId: values.serviceId,
    memberIds: [...values.memberIds].sort(),
    resourceIds: [...values.resourceIds].sort(),
    ...convertToSlot(interval),
  };
}

export function hasSlotChanged(
  initialValues: AppointmentFormValues,
  values: AppointmentFormValues,
): boolean {
  return JSON.stringify(getSlotRequest(initialValues)) !== JSON.stringify(getSlotRequest(values));
}

export function buildCreateRequest(values: AppointmentFormValues) {
  const { contactId, projectId, address, notes, notifyContact } = values;
  return { ...getSlotRequest(values), contactId, projectId, address, notes, notifyContact };
}

export function buildUpdateRequest(
  initialValues: AppointmentFormValues,
  values: AppointmentFormValues,
) {
  const request = buildCreateRequest(values);
  const changes = pickChangedFields(buildCreateRequest(initialValues), request);
  // Without `endUtc`, the server derives the end from a changed start or service.
  const needsEnd = Boolean(changes.startUtc ?? changes.serviceId);
  return { ...changes, ...(needsEnd && { endUtc: request.endUtc }) };
}
