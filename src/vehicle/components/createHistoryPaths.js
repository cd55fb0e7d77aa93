// A longer time between samples is an interruption, and the line breaks there.
const MAX_GAP_MS = 20_000;

function splitAtGaps(history) {
  const runs = [];
  history.forEach((sample, index) => {
    if (index === 0 || sample.t - history[index - 1].t > MAX_GAP_MS) runs.push([]);
    runs.at(-1).push(sample);
  });
  return runs.filter((run) => run.length > 1);
}

/** Returns the SVG `line` and `area` paths of two or more samples, fitted to the given size. */
export function createHistoryPaths(history, { width, height, minRange }) {
  const values = history.map(({ value }) => value);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const range = 1.3 * Math.max(maxValue - minValue, minRange);
  const durationMs = Math.max(1, history.at(-1).t - history[0].t);
  const getX = ({ t }) => (((t - history[0].t) / durationMs) * width).toFixed(1);
  const getY = ({ value }) =>
    (height * (0.5 - (value - (minValue + maxValue) / 2) / range)).toFixed(1);

  const paths = { line: '', area: '' };
  for (const run of splitAtGaps(history)) {
    const line = `M${run.map((sample) => `${getX(sample)} ${getY(sample)}`).join('L')}`;
    paths.line += line;
    paths.area += `${line}V${height}H${getX(run[0])}Z`;
  }
  return paths;
}
