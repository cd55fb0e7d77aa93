const getBestProfile = (demands) =>
  demands.some(({ profile }) => profile === 'high') ? 'high' : 'low';

/**
 * Returns `{ task, watchProfile }` for the consumers' demands; either is null when not needed.
 * Foreground demands never affect the task, whose profile cannot change in the background.
 */
export function planSubscriptions(demands, { level, areServicesEnabled }, isForeground) {
  const backgroundDemands =
    level === 'always' ? demands.filter(({ description }) => description) : [];
  const task =
    backgroundDemands.length === 0
      ? null
      : {
          profile: getBestProfile(backgroundDemands),
          description: backgroundDemands.map(({ description }) => description).join(' · '),
        };
  const canWatch = isForeground && areServicesEnabled && ['whileInUse', 'always'].includes(level);
  const profile = getBestProfile(demands);
  const needsWatcher = canWatch && demands.length > 0 && task?.profile !== profile;
  return { task, watchProfile: needsWatcher ? profile : null };
}
