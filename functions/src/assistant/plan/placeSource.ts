import type { Coordinates, TypicalWeather } from '@overto/domain/plan/planEvent';
import type { Place } from './placeFile';

/** Shown wherever the data is. */
export type Credited<T> = T & { credit: string };

export type NearbyPlace = Credited<Place> & { kilometres: number };

export interface PlaceSource {
  /** The place that someone means by what they typed. */
  find(text: string): Promise<Credited<Place> | null>;
  /** Places within a short drive, nearest first. */
  near(centre: Coordinates): Promise<NearbyPlace[]>;
  /** `month` counts from 1. */
  typicalWeather(place: Place, month: number): Promise<Credited<TypicalWeather> | null>;
}
