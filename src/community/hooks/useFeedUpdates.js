import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectSessionUserId } from '../../account/accountSlice.js';
import { selectIsForeground, selectIsOnline } from '../../core/deviceSlice.js';
import { getDistanceM } from '../../geo/distance.js';
import { selectMapCenter } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectCriteria } from '../communitySlice.js';

// The hidden map can follow a moving user; a shorter move does not reload a visible feed.
const MAX_CENTER_DRIFT_M = 20_000;

/** Updates the feed when it becomes visible, and when its inputs change while it is visible. */
export function useFeedUpdates(feedCenter) {
  const { feed } = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const sessionUserId = useSelector(selectSessionUserId);
  const criteria = useSelector(selectCriteria);
  const hasDrifted = useSelector(
    (state) =>
      Boolean(feedCenter) && getDistanceM(feedCenter, selectMapCenter(state)) > MAX_CENTER_DRIFT_M,
  );

  useEffect(() => {
    if (isFocused && isForeground) feed.updateFeed();
  }, [feed, isFocused, isForeground, isOnline, sessionUserId, criteria, hasDrifted]);
}
