import { coordinatesSchema } from '@overto/domain/plan/planEvent';
import * as z from 'zod';

/** Beside the functions' bundle, which is also where they run. */
export const PLACES_FOLDER = 'places';

const placeSchema = coordinatesSchema.extend({
  name: z.string(),
  aliases: z.array(z.string()).optional(),
  /** A state or province. */
  region: z.object({ code: z.string(), name: z.string() }).optional(),
  country: z.string().regex(/^[A-Z]{2}$/),
  timeZone: z.string(),
  metresHigh: z.number().optional(),
  /** A place without one is a venue: a park, a hall, a restaurant. */
  population: z.int().optional(),
});

const byMonth = z.array(z.number()).length(12);

const climateSchema = coordinatesSchema.extend({
  city: z.string(),
  station: z.string(),
  metresHigh: z.number(),
  highCelsius: byMonth,
  lowCelsius: byMonth,
  wetDays: byMonth,
});

export const placeFileSchema = z.object({
  format: z.literal(1),
  credit: z.string(),
  places: z.array(placeSchema).default([]),
  climates: z.array(climateSchema).default([]),
});

export type Place = z.infer<typeof placeSchema>;
export type Climate = z.infer<typeof climateSchema>;
export type PlaceFile = z.infer<typeof placeFileSchema>;
