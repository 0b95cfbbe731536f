import { expect, test } from 'vitest';
import { resumeEach } from './resumeEach';

test('a job that fails is reported, and the ones behind it still finish', async () => {
  const finished = [];
  const resuming = resumeEach([{ id: 'broken' }, { id: 'next' }], async id => {
    if (id === 'broken') throw new Error('Broken');
    finished.push(id);
  });
  await expect(resuming).rejects.toMatchObject({ errors: [{ message: 'Broken' }] });
  expect(finished).toEqual(['next']);
});
