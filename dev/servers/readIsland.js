import { readFileSync } from 'node:fs';

const readGeoJson = (name) => JSON.parse(readFileSync(`dev/map-data/${name}.json`, 'utf8'));

/** Returns the island's `{ places, ways }`. The working directory must be the project root. */
export function readIsland() {
  return { places: readGeoJson('places'), ways: readGeoJson('ways') };
}
