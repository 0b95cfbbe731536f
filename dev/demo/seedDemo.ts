import { updateLink } from '@overto/domain/links/updateLink';
import { DAY, HOUR } from '@overto/domain/time/durations';
import { orderBy } from 'es-toolkit';
import type { Server } from '../../functions/src/platform/server';
import { newId } from '../../test/support/makers';
import { assembleCast, type Cast } from './assembleCast';
import { HOME_STORIES } from './homeStories';
import { createStage, type Stage } from './stage';
import type { Story } from './story';
import { WORK_STORIES } from './workStories';

async function play(stage: Stage, cast: Cast, story: Story): Promise<void> {
  const { from, to, hoursAgo: age, steps = [], ...fields } = story;
  const [creator, assignee] = [cast(from), cast(to)];
  if (creator.kind !== 'account') throw new Error(`${from} has no account to hand off from.`);
  stage.clock.set(Date.now() - age * HOUR);
  const task = await stage.handOff(creator.account, assignee, fields);
  const token = (await stage.sendMail()) ?? '';

  for (const { hoursAgo, ...change } of steps) {
    stage.clock.set(Date.now() - hoursAgo * HOUR);
    if ('by' in change) {
      await stage.act(cast(change.by), task, change);
    } else if (assignee.kind === 'contact') {
      const changes = [{ id: newId(), change }];
      await stage.call(updateLink, null, { token, language: assignee.language, changes });
    } else {
      await stage.act(assignee, task, change);
    }
    await stage.sendMail();
  }
}

/** Lives through the past week with the real commands. Triggers must be off meanwhile. */
export async function seedDemo(server: Server): Promise<void> {
  const stage = createStage(server);
  stage.clock.advance(-9 * DAY);
  const cast = await assembleCast(stage);
  for (const story of orderBy([...WORK_STORIES, ...HOME_STORIES], ['hoursAgo'], ['desc'])) {
    await play(stage, cast, story);
  }
}
