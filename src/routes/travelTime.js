// Naismith's rule: 5 km per hour, plus one hour per 600 m of climb.
const ON_FOOT = { speedKmh: 5, climbSecondsPerMetre: 6 };

const TRAVEL_MODELS = {
  hike: ON_FOOT,
  hunt: ON_FOOT,
  other: ON_FOOT,
  overland: { speedKmh: 25, climbSecondsPerMetre: 0 },
  boat: { speedKmh: 12, climbSecondsPerMetre: 0 },
  drive: { speedKmh: 60, climbSecondsPerMetre: 0 },
};

/** Returns the moving time for `activity`. A null `gainM` adds no time. */
export function estimateDurationS({ distanceM, gainM }, activity) {
  const { speedKmh, climbSecondsPerMetre } = TRAVEL_MODELS[activity];
  return (distanceM * 3.6) / speedKmh + (gainM ?? 0) * climbSecondsPerMetre;
}

const MIN_SEA_FRACTION = 0.8;

/** Returns the activity that a planned line implies. The terrain grid reads the sea as 0 m. */
export function inferActivity({ mode, points }) {
  if (mode === 'roads') return 'drive';
  const seaPointCount = points.filter(({ ele }) => ele === 0).length;
  return mode === 'straight' && seaPointCount >= points.length * MIN_SEA_FRACTION ? 'boat' : 'hike';
}
