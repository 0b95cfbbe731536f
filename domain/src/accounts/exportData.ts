import * as z from 'zod';
import type { Endpoint, InputOf, ResponseOf } from '../api/endpoint';

/** Raise it when a field of docs/export.md is removed or changes its meaning. */
const EXPORT_FORMAT = 1;

const sectionSchema = z.enum([
  'users',
  'persons',
  'tasks',
  'notesElsewhere',
  'messagesElsewhere',
  'marks',
  'groups',
  'kids',
  'stamps',
  'deliveries',
  'stoppedSenders',
  'aiRuns',
]);

export type ExportSection = z.infer<typeof sectionSchema>;

/** The path of the last document that was sent. */
const cursorSchema = z
  .string()
  .max(500)
  .regex(/^[a-z]+\/[a-z\d-]+(\/[a-z]+\/[a-z\d-]+)?$/i);

// Records come as JSON text, so a phone only joins them and never holds them all as objects.
const pageSchema = z.object({ records: z.array(z.string()), next: cursorSchema.nullable() });

export type ExportPage = z.infer<typeof pageSchema>;

/** The next page of each unfinished section, because an account can outgrow a single response. */
export const exportData = {
  name: 'exportData',
  request: z.object({
    wanted: z
      .array(z.object({ section: sectionSchema, after: cursorSchema.nullable() }))
      .max(sectionSchema.options.length),
  }),
  response: z.object({ pages: z.array(pageSchema.extend({ section: sectionSchema })) }),
  timeoutSeconds: 120,
} as const satisfies Endpoint;

type Request = InputOf<typeof exportData>;

/** The text of the export file, with one record on each line. */
export async function assembleExport(
  fetchPages: (request: Request) => Promise<ResponseOf<typeof exportData>>,
  now: number,
): Promise<string> {
  const received: ResponseOf<typeof exportData>['pages'] = [];
  let wanted: Request['wanted'] = sectionSchema.options.map(section => ({ section, after: null }));
  while (wanted.length > 0) {
    const { pages } = await fetchPages({ wanted });
    received.push(...pages);
    wanted = pages.flatMap(({ section, next }) => (next ? { section, after: next } : []));
  }

  const sections = sectionSchema.options.map(name => {
    const lines = received.flatMap(({ section, records }) => (section === name ? records : []));
    return lines.length > 0 ? `"${name}": [\n    ${lines.join(',\n    ')}\n  ]` : `"${name}": []`;
  });
  const heading = [`"format": ${EXPORT_FORMAT}`, `"exportedAt": ${JSON.stringify(new Date(now))}`];
  return `{\n  ${[...heading, ...sections].join(',\n  ')}\n}\n`;
}
