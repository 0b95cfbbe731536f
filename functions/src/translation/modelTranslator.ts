import { Failure, reasonOf } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { requiredText } from '@overto/domain/text/schemas';
import pMap from 'p-map';
import * as z from 'zod';
import { askModel } from '../assistant/model/askModel';
import type { AssistantModel } from '../assistant/model/assistantModel';
import { translationInstructions } from './prompt';
import type { Translator } from './translator';

const replySchema = z.object({ translation: requiredText(3 * LIMITS.details) });

/** One prompt for each text, so that one person's note can't sway how another's words come out. */
export function modelTranslator(model: AssistantModel): Translator {
  async function translateOne(instructions: string, input: string): Promise<string | null> {
    try {
      return (await askModel(model, { instructions, input }, replySchema)).translation;
    } catch (error) {
      if (reasonOf(error) === 'unreadable') return null;
      throw error;
    }
  }

  return {
    async translate(texts, to) {
      const instructions = translationInstructions(to);
      const results = await pMap(texts, text => translateOne(instructions, text), {
        concurrency: 4,
      });
      if (results.every(result => result === null)) throw new Failure('unreadable');
      return results;
    },
  };
}
