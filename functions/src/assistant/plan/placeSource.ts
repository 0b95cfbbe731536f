export type PlaceSource = object;
