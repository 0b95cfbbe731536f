import type { Prompt } from '../../functions/src/assistant/model/assistantModel';

/** Text as it stands, an object as its JSON, or a function that makes either from the prompt. */
export type ModelReply = string | object | ((prompt: Prompt) => string | object);

export function textOf(reply: ModelReply, prompt: Prompt): string {
  const value = typeof reply === 'function' ? reply(prompt) : reply;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** An `AssistantModel` that gives its replies in turn, repeats the last, and keeps its prompts. */
export function fakeModel(...replies: ModelReply[]) {
  const prompts: Prompt[] = [];
  return {
    prompts,
    async complete(prompt: Prompt) {
      prompts.push(prompt);
      return textOf(replies[prompts.length - 1] ?? replies.at(-1)!, prompt);
    },
  };
}
