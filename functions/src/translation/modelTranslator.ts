import { Failure } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import type { Language } from '@overto/domain/text/language';
import { requiredText } from '@overto/domain/text/schemas';
import { attempt } from 'es-toolkit';
import pMap from 'p-map';
import * as z from 'zod';
import type { AssistantModel } from '../assistant/model/assistantModel';
import { translationInstructions } from './prompt';
import type { Translator } from './translator';

const replySchema = z.object({ translation: requiredText(3 * LIMITS.details) });

/** One prompt for each text, so that one person's note can't sway how another's words come out. */
export function modelTranslator(model: AssistantModel): Translator {
  async function translateOne(input: string, to: Language): Promise<string | null> {
    const instructions = translationInstructions(to);
    const reply = await model.complete({
      instructions,
      input,
      schema: z.toJSONSchema(replySchema),
    });
    const [, parsed] = attempt(() => replySchema.parse(JSON.parse(reply)));
    return parsed?.translation ?? null;
  }

  return {
    async translate(texts, to) {
      const results = await pMap(texts, text => translateOne(text, to), { concurrency: 4 });
      if (results.every(result => result === null)) throw new Failure('unreadable');
      return results;
    },
  };
}
