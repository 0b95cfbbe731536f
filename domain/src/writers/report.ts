import * as z from 'zod';

const citationSchema = z.object({
  taskId: z.string(),
  title: z.string(),
  /** Where the task stands, in a few words. */
  detail: z.string(),
});

const pointSchema = z.object({
  text: z.string(),
  citations: z.array(citationSchema),
  /** How many more tasks the point rests on than it cites. */
  uncited: z.int(),
});

const sectionSchema = z.object({ heading: z.string(), points: z.array(pointSchema) });

/** What every writer but the check-in gives: sections of points that cite tasks. */
export const reportSchema = z.object({ overview: z.string(), sections: z.array(sectionSchema) });

export type Citation = z.infer<typeof citationSchema>;
export type Point = z.infer<typeof pointSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Report = z.infer<typeof reportSchema>;

/** For editing, copying and sharing. `andMore` words a point's uncited tasks. */
export function reportAsText(report: Report, andMore: (count: number) => string): string {
  const linesOf = ({ text, citations, uncited }: Point): string[] => [
    text,
    ...citations.map(({ title, detail }) => `• ${title} (${detail})`),
    ...(uncited > 0 ? [`• ${andMore(uncited)}`] : []),
  ];
  const sections = report.sections.flatMap(({ heading, points }) => [
    heading.toUpperCase(),
    ...points.map(point => linesOf(point).join('\n')),
  ]);
  return [report.overview, ...sections].join('\n\n');
}
