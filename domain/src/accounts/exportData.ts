import * as z from 'zod';
import type { Endpoint, InputOf, ResponseOf } from '../api/endpoint';

/** Raise it when a field of docs/export.md is removed or changes its meaning. */
export const EXPORT_FORMAT = 1;

export const EXPORT_SECTIONS = [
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
] as const;

export type ExportSection = (typeof EXPORT_SECTIONS)[number];

/** One page of one section, because a whole account can outgrow a single response. */
export const exportData = {
  name: 'exportData',
  request: z.object({
    section: z.enum(EXPORT_SECTIONS),
    after: z
      .string()
      .regex(/^[\w-]{1,200}\/[\w-]{1,200}(\/[\w-]{1,200}\/[\w-]{1,200})?$/)
      .nullable(),
  }),
  // Records come as JSON text, so a phone only joins them and never holds them all as objects.
  response: z.object({ records: z.array(z.string()), next: z.string().nullable() }),
  timeoutSeconds: 120,
} as const satisfies Endpoint;

export type ExportPage = ResponseOf<typeof exportData>;

type FetchPage = (request: InputOf<typeof exportData>) => Promise<ExportPage>;

async function sectionText(section: ExportSection, fetchPage: FetchPage): Promise<string> {
  const lines: string[] = [];
  let after: string | null = null;
  do {
    const page: ExportPage = await fetchPage({ section, after });
    lines.push(...page.records.map(record => `\n    ${record}`));
    after = page.next;
  } while (after !== null);
  return `"${section}": [${lines.join(',')}${lines.length > 0 ? '\n  ' : ''}]`;
}

/** The text of the export file, with one record on each line. */
export async function assembleExport(fetchPage: FetchPage, now: number): Promise<string> {
  const members = [
    `"format": ${EXPORT_FORMAT}`,
    `"exportedAt": ${JSON.stringify(new Date(now))}`,
    ...(await Promise.all(EXPORT_SECTIONS.map(section => sectionText(section, fetchPage)))),
  ];
  return `{\n  ${members.join(',\n  ')}\n}\n`;
}
