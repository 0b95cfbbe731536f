import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { placeFileSchema, PLACES_FOLDER, type PlaceFile } from '../src/assistant/plan/placeFile';
import { readGeoNames } from './geoNames';

const here = import.meta.dirname;

async function readChecked(name: string): Promise<PlaceFile> {
  const { data, error } = placeFileSchema.safeParse(
    JSON.parse(await readFile(join(here, name), 'utf8')),
  );
  if (error) throw new Error(`${name} isn't a place file:\n${z.prettifyError(error)}`);
  return data;
}

/** Puts the towns, and every place file in this folder, beside the functions' bundle. */
export async function writePlaces(bundleFolder: string): Promise<void> {
  const folder = join(bundleFolder, PLACES_FOLDER);
  const write = (name: string, file: PlaceFile): Promise<void> =>
    writeFile(join(folder, name), JSON.stringify(file));
  await mkdir(folder, { recursive: true });
  await write('geoNames.json', await readGeoNames());
  for (const name of await readdir(here)) {
    if (name.endsWith('.json')) await write(name, await readChecked(name));
  }
}
