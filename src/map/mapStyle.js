import { colors } from '../ui/theme.js';

/** Drawing levels, lowest first. Every layer names one in its `level` field. */
const MAP_LEVELS = [
  'background',
  'base',
  'chart',
  'hillshade',
  'slope',
  'baseDetail',
  'overlay',
  'radar',
  'baseLabel',
  'area',
  'route',
  'track',
  'point',
  'position',
];

const getAnchorId = (level) => `level-${level}`;

/** Returns the root style: a background and one invisible anchor layer above each level. */
export function createRootStyle(glyphUrl) {
  return {
    version: 8,
    ...(glyphUrl && { glyphs: glyphUrl }),
    sources: {},
    layers: [
      {
        id: 'root-background',
        type: 'background',
        paint: { 'background-color': colors.mapBackground },
      },
      ...MAP_LEVELS.map((level) => ({
        id: getAnchorId(level),
        type: 'background',
        layout: { visibility: 'none' },
      })),
    ],
  };
}

/** Replaces a layer's `level` with the `beforeId` of that level's anchor, and prefixes its id. */
export function anchorLayer(sourceId, { level, id, ...layer }) {
  if (!MAP_LEVELS.includes(level)) throw new Error(`layer ${id} has unknown level "${level}"`);
  return { ...layer, id: `${sourceId}/${id}`, beforeId: getAnchorId(level) };
}
