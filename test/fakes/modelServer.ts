import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Prompt } from '../../functions/src/assistant/model/assistantModel';
import { textOf, type ModelReply } from './fakeModel';

interface CompletionRequest {
  model?: string;
  messages: [{ role: 'system'; content: string }, { role: 'user'; content: string }];
  response_format?: { type: string; json_schema: { name: string; schema: object } };
}

type Behaviour = (response: ServerResponse, prompt: Prompt) => void;

function completing(reply: ModelReply, finishReason: string): Behaviour {
  return (response, prompt) => {
    const message = { role: 'assistant', content: textOf(reply, prompt) };
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ index: 0, message, finish_reason: finishReason }] }));
  };
}

/** A chat-completions server on a free loopback port. It behaves as it was last told to. */
export async function startModelServer() {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: CompletionRequest }[] = [];
  let behaviour = completing({}, 'stop');
  const behave = (next: Behaviour) => {
    behaviour = next;
  };

  const server = createServer(async (request, response) => {
    const body = (await json(request)) as CompletionRequest;
    requests.push({ path: request.url, headers: request.headers, body });
    const [system, user] = body.messages;
    const schema = body.response_format?.json_schema.schema;
    behaviour(response, { instructions: system.content, input: user.content, schema });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    behave,
    reply: (reply: ModelReply) => behave(completing(reply, 'stop')),
    cutOff: (reply: ModelReply) => behave(completing(reply, 'length')),
    refuse: (status: number) => behave(response => response.writeHead(status).end()),
    hang: () => behave(() => {}),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
