const WIDTH = 360;
const MAP_HEIGHT = 250;
const MAP_PADDING = 28;
const PROFILE_HEIGHT = 84;
const PROFILE_PADDING = 8;
const MIN_PROFILE_RANGE_M = 50;

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function getExtent(values) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { middle: (minimum + maximum) / 2, span: maximum - minimum };
}

/** Fits the line into the figure, north up and continuous across the antimeridian. */
function projectPoints(points) {
  const lonScale = Math.cos((points[0].lat * Math.PI) / 180);
  let previousLon = points[0].lon;
  const planarPoints = points.map(({ lat, lon, segment }) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return { x: previousLon * lonScale, y: -lat, segment };
  });
  const xExtent = getExtent(planarPoints.map(({ x }) => x));
  const yExtent = getExtent(planarPoints.map(({ y }) => y));
  const degreesPerPixel = Math.max(
    xExtent.span / (WIDTH - 2 * MAP_PADDING),
    yExtent.span / (MAP_HEIGHT - 2 * MAP_PADDING),
    Number.EPSILON,
  );
  return planarPoints.map(({ x, y, segment }) => ({
    x: WIDTH / 2 + (x - xExtent.middle) / degreesPerPixel,
    y: MAP_HEIGHT / 2 + (y - yExtent.middle) / degreesPerPixel,
    segment,
  }));
}

const renderDot = (className, { x, y }) =>
  `<circle class="${className}" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="6"/>`;

export function renderLine(points) {
  const pixels = projectPoints(points);
  const path = pixels
    .map((pixel, index) => {
      const command = pixel.segment === pixels[index - 1]?.segment ? 'L' : 'M';
      return command + formatPoint(pixel);
    })
    .join('');
  return `<svg class="map" viewBox="0 0 ${WIDTH} ${MAP_HEIGHT}" role="img" aria-label="The line, with north at the top">
<path class="casing" d="${path}"/><path class="line" d="${path}"/>
${renderDot('end', pixels.at(-1))}${renderDot('start', pixels[0])}</svg>`;
}

/** `elevationsM` holds at least two evenly spaced samples. */
export function renderProfile(elevationsM) {
  const { middle, span } = getExtent(elevationsM);
  const pixelsPerM = (PROFILE_HEIGHT - 2 * PROFILE_PADDING) / Math.max(span, MIN_PROFILE_RANGE_M);
  const path = elevationsM
    .map((elevationM, index) =>
      formatPoint({
        x: (WIDTH * index) / (elevationsM.length - 1),
        y: PROFILE_HEIGHT / 2 - (elevationM - middle) * pixelsPerM,
      }),
    )
    .join('L');
  return `<svg class="profile" viewBox="0 0 ${WIDTH} ${PROFILE_HEIGHT}" role="img" aria-label="Elevation profile">
<path class="area" d="M${path}V${PROFILE_HEIGHT}H0z"/><path class="line" d="M${path}"/></svg>`;
}
