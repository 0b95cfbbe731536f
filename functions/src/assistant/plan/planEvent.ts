import type { User } from '@overto/domain/accounts/user';
import { Failure } from '@overto/domain/api/failure';
import { isAtHome } from '@overto/domain/plan/atHome';
import { dateSteps, outlineEvent } from '@overto/domain/plan/checklist';
import type { Plan, PlannedEvent } from '@overto/domain/plan/planEvent';
import { taskFieldsSchema } from '@overto/domain/tasks/commands';
import { appLanguageOf } from '@overto/domain/text/language';
import { nameSchema } from '@overto/domain/text/schemas';
import { daysBetween } from '@overto/domain/time/days';
import * as z from 'zod';
import { calendar } from '../../platform/calendar';
import type { Server } from '../../platform/server';
import { askModel } from '../model/askModel';
import { withModel } from '../writers/withModel';
import { planInstructions } from './prompt';
import { lookAround } from './surroundings';

const stepSchema = z.object({
  title: taskFieldsSchema.shape.title,
  daysBefore: z.int().min(-60).max(730),
});

const outlineSchema = z.object({
  groupName: nameSchema,
  steps: z.array(stepSchema).min(1).max(30),
});

export async function handlePlanEvent(
  server: Server,
  user: User,
  event: PlannedEvent,
): Promise<Plan> {
  const { description, day } = event;
  const today = calendar.dayOf(server.now(), user.timeZone);
  if (day < today) throw new Failure('invalid');

  const language = appLanguageOf(user.language);
  const surroundings = await lookAround(server.places, event, language);
  const typicalWeather = surroundings?.weather ?? null;
  const facts = {
    description,
    daysLeft: daysBetween(today, day),
    place: surroundings?.name,
    isAtHome: isAtHome(description, event.location),
    typicalWeather,
  };
  const prompt = { instructions: planInstructions(language), input: JSON.stringify(facts) };
  const { groupName, steps } =
    (await withModel(server, model => askModel(model, prompt, outlineSchema))) ??
    outlineEvent(event, typicalWeather, language);
  return { groupName, surroundings, checklist: dateSteps(steps, day, today) };
}
