/** The shaded bands, gentlest first. `colors.slopeBands` in the theme has the same order. */
export const SLOPE_BANDS = [
  { minDegrees: 27, label: '27–29°' },
  { minDegrees: 30, label: '30–34°' },
  { minDegrees: 35, label: '35–45°' },
  { minDegrees: 45, label: 'Over 45°' },
];

const [FIRST_DEGREES, SECOND_DEGREES, THIRD_DEGREES, FOURTH_DEGREES] = SLOPE_BANDS.map(
  ({ minDegrees }) => minDegrees,
);

/** Returns the index in SLOPE_BANDS, or -1 below 27°. Exactly 45° is in the 35–45° band. */
export function getSlopeBandIndex(degrees) {
  if (degrees < FIRST_DEGREES) return -1;
  if (degrees < SECOND_DEGREES) return 0;
  if (degrees < THIRD_DEGREES) return 1;
  return degrees <= FOURTH_DEGREES ? 2 : 3;
}
