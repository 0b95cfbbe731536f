import type { Stack } from './stack';

/** Calls the stack whose address `serve.ts` printed. */
export async function askStack<Name extends keyof Stack>(
  name: Name,
  ...args: Parameters<Stack[Name]>
): Promise<Awaited<ReturnType<Stack[Name]>>> {
  const response = await fetch(`${process.env.TEST_STACK}/${name}`, {
    method: 'POST',
    body: JSON.stringify(args),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
