import { Banner } from '../../ui/Banner.js';
import { useRuntime } from '../../ui/runtimeContext.js';

const WAY_NOUNS = { trails: 'trail', roads: 'road' };

const FAILURE_TEXTS = {
  noWayNearby: (noun) => `no ${noun} nearby`,
  noPath: (noun) => `no ${noun} connects them`,
  tooLong: () => 'too far apart to route',
  unreachable: () => 'the routing server did not answer',
  offline: () => 'not routed while offline',
  unconfigured: () => 'no routing server is set up',
};

/** Says why the first dashed leg could not be routed. */
export function LegFailureBanner({ legs }) {
  const { planner } = useRuntime();
  const failedLegs = legs.filter(({ failure }) => failure);
  if (failedLegs.length === 0) return null;
  const [leg] = failedLegs;
  const stopNumber = legs.indexOf(leg) + 1;
  const reason = FAILURE_TEXTS[leg.failure](WAY_NOUNS[leg.mode]);
  const canRetry = leg.failure === 'unreachable';
  return (
    <Banner
      title={`Stops ${stopNumber} to ${stopNumber + 1}: ${reason}`}
      message={
        failedLegs.length === 1
          ? 'The dashed leg is a straight line.'
          : `${failedLegs.length} dashed legs are straight lines.`
      }
      actionLabel="Retry"
      onAction={canRetry ? planner.retryFailedLegs : undefined}
    />
  );
}
