import type { PlaceSource } from './placeSource';

export const bundledPlaces: PlaceSource = {};
