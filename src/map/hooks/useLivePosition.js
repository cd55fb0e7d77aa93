import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible.js';
import { selectHeading, selectLocationProblem, setHeading } from '../location/locationSlice.js';

const MIN_HEADING_CHANGE_DEGREES = 4;

/** Keeps the position and the compass heading current while the screen is visible. */
export function useLivePosition() {
  const { location, platform, store } = useRuntime();
  const isVisible = useIsScreenVisible();
  const hasPermission = useSelector((state) =>
    [null, 'approximate'].includes(selectLocationProblem(state)),
  );
  const isNeeded = isVisible && hasPermission;

  useEffect(() => {
    if (!isNeeded) return undefined;
    location.setDemand('map', { profile: 'high' });
    const headingSubscription = platform.location
      .watchHeading((heading) => {
        const previousHeading = selectHeading(store.getState()) ?? Infinity;
        if (Math.abs(heading - previousHeading) >= MIN_HEADING_CHANGE_DEGREES)
          store.dispatch(setHeading(heading));
      })
      .catch((error) => console.warn('Compass heading is unavailable', error));
    return () => {
      location.setDemand('map', null);
      headingSubscription.then((stopUpdates) => stopUpdates?.());
    };
  }, [isNeeded, location, platform, store]);
}
