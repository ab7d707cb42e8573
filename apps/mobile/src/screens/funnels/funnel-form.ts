import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import { requiredTextSchema } from '../../utils/schemas';

/** The limit of both a funnel's name and a stage's name. */
export const MAX_NAME_LENGTH = 100;

const funnelSchema = z.object({
  name: requiredTextSchema,
  defaultOwnerId: z.nullable(z.string()),
});

export type FunnelFormValues = z.infer<typeof funnelSchema>;

export function useFunnelForm(defaultValues: FunnelFormValues) {
  return useForm({ resolver: zodResolver(funnelSchema), defaultValues });
}
