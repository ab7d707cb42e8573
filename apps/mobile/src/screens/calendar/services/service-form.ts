import type { Service, ServiceRequest } from '@slatebook/contracts';
import { z } from 'zod/mini';

import { i18n } from '../../../i18n';
import { requiredTextSchema, textSchema } from '../../../utils/schemas';

const MAX_DURATION_MIN = 31 * 24 * 60;

/** An empty field is zero. */
function createIntegerSchema(min: number, max: number) {
  return textSchema.check(
    z.refine(
      (text) => /^\d*$/.test(text) && Number(text) >= min && Number(text) <= max,
      i18n.t('services.services.numberRange', { min, max }),
    ),
  );
}

function sumMinutes({ hours, minutes }: { hours: string; minutes: string }): number {
  return Number(hours) * 60 + Number(minutes);
}

export const serviceSchema = z
  .object({
    name: requiredTextSchema,
    hours: createIntegerSchema(0, MAX_DURATION_MIN / 60),
    minutes: createIntegerSchema(0, 999),
    bufferMin: createIntegerSchema(0, 24 * 60),
    requiredMembers: createIntegerSchema(1, 50),
    resourceIds: z.array(z.string()),
    /** Empty lets the server choose. */
    colorIndex: z.string(),
  })
  .check(
    z.refine((values) => !(sumMinutes(values) < 1 || sumMinutes(values) > MAX_DURATION_MIN), {
      path: ['hours'],
      error: i18n.t('services.services.durationRange'),
    }),
  );

type ServiceFormValues = z.infer<typeof serviceSchema>;

export function getServiceFormValues(service: Partial<Service> = {}): ServiceFormValues {
  const { name = '', durationMin = 60, bufferMin = 0, requiredMembers = 1 } = service;
  return {
    name,
    hours: String(Math.floor(durationMin / 60)),
    minutes: String(durationMin % 60),
    bufferMin: String(bufferMin),
    requiredMembers: String(requiredMembers),
    resourceIds: service.resourceIds ?? [],
    colorIndex: String(service.colorIndex ?? ''),
  };
}

export function buildServiceRequest(values: ServiceFormValues): ServiceRequest {
  return {
    name: values.name,
    durationMin: sumMinutes(values),
    bufferMin: Number(values.bufferMin),
    requiredMembers: Number(values.requiredMembers),
    resourceIds: values.resourceIds,
    colorIndex: values.colorIndex ? Number(values.colorIndex) : undefined,
  };
}
