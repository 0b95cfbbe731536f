import { omit } from 'es-toolkit';
import { fold } from '../text/fold';
import type { AppLanguage } from '../text/language';
import { addDays, daysBetween, type Day } from '../time/days';
import { isAtHome } from './atHome';
import { en } from './en';
import { es } from './es';
import { leadTimesFor, type LeadTimes } from './eventKinds';
import { groupNameFor } from './groupName';
import type { Plan, PlannedEvent, TypicalWeather } from './planEvent';

export interface Step {
  title: string;
  /** Negative for what comes after the event. */
  daysBefore: number;
}

/** A plan that has no dates yet. */
export interface Outline {
  groupName: string;
  steps: Step[];
}

const OUTDOORS =
  /\b(outdoors?|outside|park|garden|(back)?yard|beach|lake|picnic|barbecue|bbq|cookout|camping|hik(e|ing)|aire libre|parque|jardin|playa|lago|barbacoa|asado|parrillada|acampada)\b/;

function precautions({ wetDays, highCelsius }: TypicalWeather): LeadTimes {
  return {
    ...(wetDays >= 7 && { rainPlan: 7 }),
    ...(highCelsius >= 30 && { shade: 3 }),
    ...(highCelsius <= 10 && { warmth: 2 }),
  };
}

export function outlineEvent(
  { description, location }: PlannedEvent,
  weather: TypicalWeather | null,
  language: AppLanguage,
): Outline {
  const titles = { en, es }[language];
  const leadTimes = {
    ...leadTimesFor(description),
    ...(weather && OUTDOORS.test(fold(description)) && precautions(weather)),
  };
  const needed = isAtHome(description, location) ? omit(leadTimes, ['venue', 'spot']) : leadTimes;
  return {
    groupName: groupNameFor(description),
    steps: Object.entries(needed).map(([step, daysBefore]) => ({
      title: titles[step as keyof LeadTimes],
      daysBefore,
    })),
  };
}

/** Dates steps back from the event. When time is short they close up, in order, from today. */
export function dateSteps(steps: Step[], eventDay: Day, today: Day): Plan['checklist'] {
  const longestLead = Math.max(1, ...steps.map(step => step.daysBefore));
  const squeeze = Math.min(1, daysBetween(today, eventDay) / longestLead);
  return steps
    .toSorted((a, b) => b.daysBefore - a.daysBefore)
    .map(({ title, daysBefore }) => ({
      title,
      day: addDays(eventDay, -Math.round(daysBefore > 0 ? daysBefore * squeeze : daysBefore)),
    }));
}
