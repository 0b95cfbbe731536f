import type { Language } from '@overto/domain/text/language';
import { clip } from '@overto/domain/text/length';
import { requiredLine } from '@overto/domain/text/schemas';
import type { Point, Report } from '@overto/domain/writers/report';
import type { ReportKind } from '@overto/domain/writers/writeReport';
import { isSubset } from 'es-toolkit';
import * as z from 'zod';
import { askModel } from '../model/askModel';
import type { AssistantModel } from '../model/assistantModel';
import { reportInstructions } from './prompts';

// Together these keep a prompt under the 4,000 tokens at which some servers cut it silently.
const MOST_POINTS = 16;
const TITLES_PER_POINT = 5;
const TITLE_LENGTH = 80;

const sentences = requiredLine(1_000);

function factsOf({ text, citations }: Point): { text: string; tasks: string[] } {
  const tasks = citations.slice(0, TITLES_PER_POINT).map(({ title }) => clip(title, TITLE_LENGTH));
  return { text, tasks };
}

/** The model's wording, unless it brings in a number that the facts don't have. */
function faithful(reworded: string | undefined, facts: unknown): string | undefined {
  const numbersIn = (text = ''): string[] => text.match(/\d+/g) ?? [];
  return isSubset(numbersIn(JSON.stringify(facts)), numbersIn(reworded)) ? reworded : undefined;
}

/** The model changes words alone. Which tasks a point cites is never up to it. */
export async function rewordReport(
  model: AssistantModel,
  report: Report,
  kind: ReportKind,
  language: Language,
): Promise<Report> {
  const shown = report.sections.flatMap(({ points }) => points).slice(0, MOST_POINTS);
  const facts = { overview: report.overview, points: shown.map(factsOf) };
  const overviewOnly = z.object({ overview: sentences });
  // In a week or a summary each point is a label on a list, and is best left short.
  const replySchema: z.ZodType<{ overview: string; points?: string[] }> =
    kind === 'week' || kind === 'summary'
      ? overviewOnly
      : overviewOnly.extend({ points: z.array(sentences).length(shown.length) });
  const prompt = { instructions: reportInstructions(kind, language), input: JSON.stringify(facts) };
  const reply = await askModel(model, prompt, replySchema);

  function reword(point: Point): Point {
    const index = shown.indexOf(point);
    return { ...point, text: faithful(reply.points?.[index], facts.points[index]) ?? point.text };
  }

  return {
    overview: faithful(reply.overview, facts) ?? report.overview,
    sections: report.sections.map(section => ({ ...section, points: section.points.map(reword) })),
  };
}
