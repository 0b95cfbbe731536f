import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import * as z from 'zod';
import { startModelServer } from '../../../../test/fakes/modelServer';
import { askModel } from './askModel';
import { chatCompletionsModel } from './chatCompletionsModel';

const prompt = { instructions: 'Count the apples.', input: 'two apples' };
const countSchema = z.object({ count: z.int() });

describe('a chat-completions server', () => {
  let server: Awaited<ReturnType<typeof startModelServer>>;
  beforeEach(async () => {
    server = await startModelServer();
  });
  afterEach(() => server.close());

  const count = (settings = {}, timeout?: number) =>
    askModel(
      chatCompletionsModel({ ASSISTANT_URL: server.url, ...settings }, timeout)!,
      prompt,
      countSchema,
    );

  it('is not used unless its address is set', () => {
    expect(chatCompletionsModel({ ASSISTANT_MODEL: 'small' })).toBeNull();
  });

  it('gets the model, the key and the schema, with the user’s words apart from ours', async () => {
    server.reply({ count: 2 });

    expect(await count({ ASSISTANT_MODEL: 'small', ASSISTANT_KEY: 'k' })).toEqual({ count: 2 });

    const { headers, body } = server.requests[0]!;
    expect(headers.authorization).toBe('Bearer k');
    expect(body).toMatchObject({
      model: 'small',
      messages: [
        { role: 'system', content: expect.stringMatching(/^Count the apples\.[^]*"count"/) },
        { role: 'user', content: 'two apples' },
      ],
      response_format: { type: 'json_schema', json_schema: { schema: { required: ['count'] } } },
    });
  });

  it.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])(
    'is found at an address that ends in "%s"',
    async ending => {
      server.reply({ count: 2 });
      await count({ ASSISTANT_URL: new URL(server.url).origin + ending });
      expect(server.requests[0]!.path).toBe('/v1/chat/completions');
      expect(server.requests[0]!.headers.authorization).toBeUndefined();
    },
  );

  it.each([
    ['cut off', () => server.cutOff({ count: 2 })],
    ['not JSON', () => server.reply('Two, I think!')],
    ['of another shape', () => server.reply({ count: 'two' })],
    ['empty', () => server.reply('')],
    ['a web page', () => server.behave(response => response.end('<html>'))],
  ])('is unreadable when its reply is %s', async (_, arrange) => {
    arrange();
    await expect(count()).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it.each([
    ['refuses the key', () => server.refuse(401)],
    ['is overloaded', () => server.refuse(503)],
    ['drops the connection', () => server.behave(response => response.destroy())],
    ['never answers', () => server.hang()],
    ['stalls halfway', () => server.behave(response => response.write('{"choices":'))],
  ])('is unavailable when it %s', async (_, arrange) => {
    arrange();
    await expect(count({}, 200)).rejects.toMatchObject({ reason: 'modelUnavailable' });
  });

  it('is not followed to another address', async () => {
    server.behave(response => response.writeHead(307, { location: '/elsewhere' }).end());
    await expect(count()).rejects.toMatchObject({ reason: 'modelUnavailable' });
    expect(server.requests).toHaveLength(1);
  });
});
