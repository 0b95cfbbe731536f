import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { daySchema } from '../tasks/due';
import { idSchema, optionalText } from '../text/schemas';
import { reportSchema } from './report';

const requestSchema = z.discriminatedUnion('kind', [
  z
    .object({ kind: z.literal('review'), from: daySchema, to: daySchema })
    .refine(({ from, to }) => from <= to),
  z.object({
    kind: z.literal('oneOnOne'),
    groupId: idSchema,
    personId: idSchema,
    companyValues: optionalText(LIMITS.companyValues),
  }),
  z.object({ kind: z.literal('week') }),
  z.object({ kind: z.literal('summary'), groupId: idSchema }),
]);

export type ReportRequest = z.infer<typeof requestSchema>;

export type ReportKind = ReportRequest['kind'];

/** Write my review, Prep 1:1, My week and a group's summary. */
export const writeReport = {
  name: 'writeReport',
  request: requestSchema,
  response: reportSchema,
  timeoutSeconds: 120,
} as const satisfies Endpoint;
