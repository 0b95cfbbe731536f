import pMap from 'p-map';

/** Finishes leftover jobs in turn. One that fails holds up no other, and is thrown at the end. */
export async function resumeEach(
  jobs: { id: string }[],
  finish: (id: string) => Promise<void>,
): Promise<void> {
  await pMap(jobs, ({ id }) => finish(id), { concurrency: 1, stopOnError: false });
}
