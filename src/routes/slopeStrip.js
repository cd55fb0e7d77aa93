const COLUMN_COUNT = 120;

export const sumLengthsM = (stretches) =>
  stretches.reduce((sumM, { lengthM }) => sumM + lengthM, 0);

// An unknown slope outranks a gentle one (-1), and any band outranks both.
const getRank = (bandIndex) => bandIndex ?? -0.5;

/**
 * Resamples `{ bandIndex, lengthM }` stretches to 120 columns and returns `{ bandIndex,
 * columnCount }` runs. A column takes its steepest band, so a short steep stretch stays visible.
 */
export function listStripRuns(stretches) {
  const columnLengthM = sumLengthsM(stretches) / COLUMN_COUNT;
  const columns = Array(COLUMN_COUNT).fill(-1);
  let startM = 0;
  for (const { bandIndex, lengthM } of stretches) {
    const endIndex = Math.min(COLUMN_COUNT, Math.ceil((startM + lengthM) / columnLengthM));
    for (let index = Math.floor(startM / columnLengthM); index < endIndex; index += 1) {
      if (getRank(bandIndex) > getRank(columns[index])) columns[index] = bandIndex;
    }
    startM += lengthM;
  }
  const runs = [];
  for (const bandIndex of columns) {
    if (runs.at(-1)?.bandIndex === bandIndex) runs.at(-1).columnCount += 1;
    else runs.push({ bandIndex, columnCount: 1 });
  }
  return runs;
}
