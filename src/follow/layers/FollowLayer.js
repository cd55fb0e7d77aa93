import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible.js';
import { selectFollowStatus, selectIsFollowing, selectSession } from '../followSlice.js';
import { createConnectorGroup, createFollowGroups } from './followGroups.js';

function FollowedLine() {
  const { follow } = useRuntime();
  const isVisible = useIsScreenVisible();
  // A hidden map keeps its last status, so that a fix does not redraw it.
  const status = useSelector(selectFollowStatus, (a, b) => a === b || !isVisible);
  const [groups] = useState(() => createFollowGroups(follow.getPoints()));
  const { position, nearestPosition, offRouteSinceMs } = status;
  const progressM = status.hasArrived ? Infinity : Math.round(status.progressM);
  const tailIndex = groups.getTailIndex(progressM);
  const tailGroup = useMemo(() => groups.createTailGroup(tailIndex), [groups, tailIndex]);
  const headGroup = useMemo(() => groups.createHeadGroup(progressM), [groups, progressM]);
  return (
    <>
      <LayerGroup group={groups.wholeGroup} />
      <LayerGroup group={tailGroup} />
      <LayerGroup group={headGroup} />
      {position && offRouteSinceMs !== null && (
        <LayerGroup group={createConnectorGroup([position, nearestPosition])} />
      )}
    </>
  );
}

export function FollowLayer() {
  const session = useSelector(selectSession);
  const isFollowing = useSelector(selectIsFollowing);
  return isFollowing && <FollowedLine key={session.id} />;
}
