import type { FallbackReader } from '@overto/domain/ask/exchange';
import { quotedQuerySchema, readQuoted } from '@overto/domain/ask/read/quotedQuery';
import type { Named } from '@overto/domain/words/findPeople';
import { askModel } from '../model/askModel';
import type { AssistantModel } from '../model/assistantModel';
import { ASK_INSTRUCTIONS } from './prompt';

/** Some servers cut a long prompt silently. Code resolves the names, so a sample is enough. */
const MOST_NAMES = 100;

const namesOf = (named: readonly Named[]): string[] =>
  named.slice(0, MOST_NAMES).map(({ name }) => name);

/** The model gets the question and names, so nothing that is written in a task can reach it. */
export function modelReader(model: AssistantModel): FallbackReader {
  return async (question, setting) => {
    const { people, groups } = setting.asker;
    const input = JSON.stringify({ question, people: namesOf(people), groups: namesOf(groups) });
    const prompt = { instructions: ASK_INSTRUCTIONS, input };
    return readQuoted(await askModel(model, prompt, quotedQuerySchema), setting);
  };
}
