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
