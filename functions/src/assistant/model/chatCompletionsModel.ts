import { Failure } from '@overto/domain/api/failure';
import { SECOND } from '@overto/domain/time/durations';
import { warn } from 'firebase-functions/logger';
import * as z from 'zod';
import type { Settings } from '../../platform/settings';
import type { AssistantModel, Prompt } from './assistantModel';

type ModelSettings = Partial<Pick<Settings, 'ASSISTANT_URL' | 'ASSISTANT_MODEL' | 'ASSISTANT_KEY'>>;

/** Under a function's default minute, so that the user hears why nothing came. */
const TIMEOUT = 45 * SECOND;

const completionSchema = z.object({
  choices: z.tuple([
    z.object({
      message: z.object({ content: z.string().trim().min(1) }),
      // A reply that was cut off still comes with HTTP 200.
      finish_reason: z.literal('stop'),
    }),
  ]),
});

/** Takes a server's bare address, its API's base address, or the whole address of the call. */
function completionsUrl(address: string): URL {
  const url = new URL(address);
  const base = url.pathname.replace(/(\/chat\/completions)?\/?$/, '');
  url.pathname = `${url.pathname === '/' ? '/v1' : base}/chat/completions`;
  return url;
}

function bodyOf({ instructions, input, schema }: Prompt, model: string | undefined): string {
  return JSON.stringify({
    model,
    temperature: 0,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: input },
    ],
    response_format: schema && { type: 'json_schema', json_schema: { name: 'reply', schema } },
  });
}

/** The operator's own llama.cpp, Ollama or vLLM server. Null when none is set. */
export function chatCompletionsModel(
  { ASSISTANT_URL, ASSISTANT_MODEL, ASSISTANT_KEY }: ModelSettings,
  timeout = TIMEOUT,
): AssistantModel | null {
  if (!ASSISTANT_URL) return null;
  const url = completionsUrl(ASSISTANT_URL);
  const key = ASSISTANT_KEY && { authorization: `Bearer ${ASSISTANT_KEY}` };

  async function post(prompt: Prompt): Promise<unknown> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...key },
      body: bodyOf(prompt, ASSISTANT_MODEL),
      // Users' words go to the address that was set, and nowhere else.
      redirect: 'error',
      signal: AbortSignal.timeout(timeout),
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return response.json();
  }

  return {
    async complete(prompt) {
      const body = await post(prompt).catch((error: unknown) => {
        if (error instanceof SyntaxError) throw new Failure('unreadable');
        warn('The model server did not answer', { problem: String(error) });
        throw new Failure('modelUnavailable');
      });
      const completion = completionSchema.safeParse(body);
      if (!completion.success) throw new Failure('unreadable');
      return completion.data.choices[0].message.content;
    },
  };
}
