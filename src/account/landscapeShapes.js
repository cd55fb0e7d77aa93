// The SVG paths and colours of the welcome illustration, in a view box of 390 x 536.

export const LANDSCAPE_WIDTH = 390;
export const LANDSCAPE_HEIGHT = 536;
export const HORIZON_Y = 352;
export const SUN = { cx: 316, cy: 326, r: 30 };

/** Vertical gradients: the colours are evenly spaced from the top of a shape to its bottom. */
export const GRADIENTS = {
  sky: ['#080D26', '#131C4A', '#2A2F72', '#6C3E85', '#D5566A', '#FFA35C'],
  sun: ['#FFF1C2', '#FFC46B', '#FF6A3D'],
  sea: ['#E0706A', '#653B7E', '#232A62', '#121A3D', '#101014'],
  farRange: ['#7A4C92', '#C65F78'],
  shadedRock: ['#333B7E', '#2C2F6C', '#54397A'],
  litRock: ['#C06A86', '#8A4A80', '#6A3F7C'],
  shadedSnow: ['#B7C4F2', '#7684CB'],
  litSnow: ['#FFF0E4', '#FFB3A0'],
  foothills: ['#1F2558', '#35306B'],
  headland: ['#11183A', '#181C47'],
  foreground: ['#090D20', '#101014'],
};

/** Returns a repeatable value in [0, 1) for each `seed`. */
function getNoise(seed) {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

const parseVertices = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

/** Splits each edge at a displaced midpoint. Shapes that share an edge get the same result. */
function subdivideEdges(vertices, levelCount) {
  if (levelCount === 0) return vertices;
  const splitVertices = vertices.flatMap(([x, y], index) => {
    if (index === 0) return [[x, y]];
    const [fromX, fromY] = vertices[index - 1];
    const [middleX, middleY] = [(x + fromX) / 2, (y + fromY) / 2];
    const offset = (getNoise(middleX + middleY) - 0.5) * Math.hypot(x - fromX, y - fromY) * 0.2;
    return [
      [middleX + offset / 2, middleY + offset],
      [x, y],
    ];
  });
  return subdivideEdges(splitVertices, levelCount - 1);
}

const createOutline = (text) => subdivideEdges(parseVertices(text), 2);
const formatOutline = (vertices) =>
  `M${vertices.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
const createPolygon = (text) => `${formatOutline(createOutline(text))}z`;
const createRange = (text, baseY) => `${formatOutline(createOutline(text))}V${baseY}H-10z`;

/** Returns a conifer of four tiers that stands at `[x, y]`, wound in the direction of a range. */
function createTree([x, y], height) {
  const rightEdge = [1, 2, 3, 4].flatMap((tier) => [
    [(tier + 0.6) * height * 0.05, tier * height * 0.24],
    [tier * height * 0.022, tier * height * 0.23],
  ]);
  const leftEdge = rightEdge.map(([offsetX, offsetY]) => [-offsetX, offsetY]).reverse();
  const offsets = [[0, 0], ...rightEdge, [0, height * 1.3], ...leftEdge];
  return `${formatOutline(offsets.map(([dx, dy]) => [x + dx, y - height * 0.8 + dy]))}z`;
}

/** Returns a range with trees along its crest, up to `maxTreeX`. */
function createForest(text, baseY, treeHeight, maxTreeX) {
  const trees = createOutline(text)
    .filter(([x]) => x < maxTreeX)
    .map((vertex) => createTree(vertex, treeHeight * (0.55 + getNoise(vertex[0]) * 0.7)));
  return createRange(text, baseY) + trees.join('');
}

/** `{ gradientId, path }`, from back to front. */
export const TERRAIN_SHAPES = [
  ['farRange', createRange('-10,262 40,250 150,268 214,256 240,284 262,318 292,342 312,353', 353)],
  [
    'shadedRock',
    createRange(
      '-10,250 28,212 56,228 92,180 128,132 160,184 184,204 200,196 232,268 284,360',
      360,
    ),
  ],
  [
    'litRock',
    createPolygon(
      '128,132 160,184 184,204 200,196 232,268 284,360 196,362 172,304 178,268 144,228 146,192 124,166 128,132',
    ) + createPolygon('28,212 56,228 74,272 48,256 28,212'),
  ],
  [
    'shadedSnow',
    createPolygon(
      '128,132 92,180 72,210 96,200 90,236 114,206 122,242 132,214 144,228 146,192 124,166 128,132',
    ),
  ],
  [
    'litSnow',
    createPolygon(
      '128,132 160,184 184,204 200,196 214,232 198,218 196,246 178,222 174,250 158,214 144,228 146,192 124,166 128,132',
    ),
  ],
  [
    'foothills',
    createForest(
      '-10,296 20,290 50,302 80,314 110,322 140,326 170,340 200,348 230,358 262,368 292,376',
      376,
      12,
      250,
    ),
  ],
  [
    'headland',
    createForest(
      '-10,344 20,348 50,360 80,366 110,378 140,382 170,386 200,388 226,394 244,412 282,428',
      428,
      20,
      215,
    ),
  ],
  [
    'foreground',
    createForest(
      '-10,404 40,418 90,432 150,452 210,466 270,474 330,462 400,440',
      LANDSCAPE_HEIGHT,
      40,
      400,
    ),
  ],
].map(([gradientId, path]) => ({ gradientId, path }));

export const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: getNoise(index + 1) * LANDSCAPE_WIDTH,
  cy: getNoise(index + 101) * 190,
  r: 0.4 + getNoise(index + 201) * 0.7,
  opacity: 0.25 + getNoise(index + 301) * 0.6,
}));

export const SUN_REFLECTIONS = Array.from({ length: 13 }, (_, index) => {
  const width = (64 - index * 3) * (0.5 + getNoise(index + 7) * 0.7);
  return {
    x: SUN.cx - width / 2 + (getNoise(index + 31) - 0.5) * 22,
    y: HORIZON_Y + 3 + index * (4.2 + index * 0.22),
    width,
    opacity: 0.95 - index * 0.065,
  };
});

export const TRACK_PATH = 'M214 334c-22-4-52-6-56-16s22-12 16-22-58-4-60-16 36-10 32-22';
export const REMAINING_TRACK_PATH = 'M146 258c-3-9-34-8-32-20s22-12 20-24-16-14-14-26 8-34 8-52';
export const TRACK_START = { cx: 214, cy: 334 };
export const TRACK_POSITION = { cx: 146, cy: 258 };
export const BOAT_PATH = 'M349 398h22l-4 5h-15zM360 375v21h-10zM362 380l8 16h-8z';
