import { waitForNextTask } from '../../core/waitForNextTask.js';
import { MAP_FONTS } from '../../map/catalog/layerCatalog.js';
import { GLYPHS_DIRECTORY } from '../offlinePaths.js';

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;
// Latin, Greek, Cyrillic, Hebrew and Arabic, then Vietnamese, punctuation and letterlike symbols.
const DOWNLOADED_RANGE_INDEXES = [0, 1, 2, 3, 4, 5, 6, 30, 32, 33];
// Writes are synchronous on the phone, so touch events are let in between groups of them.
const WRITES_PER_TASK = 16;

const formatRange = (index) => `${index * RANGE_SIZE}-${(index + 1) * RANGE_SIZE - 1}`;

/** Returns the `{ sourceId, type, url, path }` of each glyph range that an area downloads. */
export function listGlyphResources(urlTemplate) {
  return MAP_FONTS.flatMap((font) =>
    DOWNLOADED_RANGE_INDEXES.map(formatRange).map((range) => ({
      sourceId: 'glyphs',
      type: 'glyphs',
      url: urlTemplate.replace('{fontstack}', encodeURIComponent(font)).replace('{range}', range),
      path: `${GLYPHS_DIRECTORY}/${font}/${range}.pbf`,
    })),
  );
}

/**
 * Writes an empty file for each range that is not stored. MapLibre skips a character that a range
 * lacks, but a range that fails to load can stop it from drawing the tile that needs it.
 */
export async function writeEmptyGlyphRanges(files) {
  for (const font of MAP_FONTS) {
    const directory = `${GLYPHS_DIRECTORY}/${font}`;
    const storedNames = new Set(await files.listDirectory(directory));
    const names = Array.from({ length: RANGE_COUNT }, (_, index) => `${formatRange(index)}.pbf`);
    const missingNames = names.filter((name) => !storedNames.has(name));
    for (let index = 0; index < missingNames.length; index += WRITES_PER_TASK) {
      const taskNames = missingNames.slice(index, index + WRITES_PER_TASK);
      await Promise.all(taskNames.map((name) => files.writeFile(`${directory}/${name}`, '')));
      await waitForNextTask();
    }
  }
}
