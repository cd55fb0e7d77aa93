import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectOnlineUserId } from '../../account/accountSlice.js';
import { getDistanceM } from '../../geo/distance.js';
import { selectMapCenter } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible.js';
import { selectCriteria } from '../communitySlice.js';

// The hidden map can follow a moving user; a shorter move does not reload a visible feed.
const MAX_CENTER_DRIFT_M = 20_000;

/** Updates the feed when it becomes visible, and when its inputs change while it is visible. */
export function useFeedUpdates(feedCenter) {
  const { feed } = useRuntime();
  const isVisible = useIsScreenVisible();
  const onlineUserId = useSelector(selectOnlineUserId);
  const criteria = useSelector(selectCriteria);
  const hasDrifted = useSelector(
    (state) =>
      Boolean(feedCenter) && getDistanceM(feedCenter, selectMapCenter(state)) > MAX_CENTER_DRIFT_M,
  );

  useEffect(() => {
    if (isVisible) feed.updateFeed();
  }, [feed, isVisible, onlineUserId, criteria, hasDrifted]);
}
