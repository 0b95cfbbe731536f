import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { daySchema } from '../tasks/due';
import { optionalText, requiredText } from '../text/schemas';

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const typicalWeatherSchema = z.object({
  /** The city where it was measured. */
  city: z.string(),
  highCelsius: z.number(),
  lowCelsius: z.number(),
  /** Days in the month with 1 mm or more of rain or snow. */
  wetDays: z.number(),
});

/** What is known of where an event takes place. A part with no data is null or empty. */
const surroundingsSchema = z.object({
  name: z.string(),
  centre: coordinatesSchema,
  weather: typicalWeatherSchema.nullable(),
  /** Clock times at the place itself. */
  daylight: z.object({ sunrise: z.string(), sunset: z.string() }).nullable(),
  nearby: z.array(coordinatesSchema.extend({ name: z.string(), kilometres: z.number() })),
  credits: z.array(z.string()),
});

const planSchema = z.object({
  groupName: z.string(),
  checklist: z.array(z.object({ title: z.string(), day: daySchema })),
  surroundings: surroundingsSchema.nullable(),
});

export const eventSchema = z.object({
  description: requiredText(LIMITS.eventDescription),
  day: daySchema,
  /** A place as it was typed, which may be empty, or where the device is. */
  location: z.union([optionalText(LIMITS.title), coordinatesSchema]),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type TypicalWeather = z.infer<typeof typicalWeatherSchema>;
export type Surroundings = z.infer<typeof surroundingsSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlannedEvent = z.infer<typeof eventSchema>;

export const planEvent = {
  name: 'planEvent',
  request: eventSchema,
  response: planSchema,
} as const satisfies Endpoint;
