import { useMemo } from 'react';
import { inferActivity } from '../../routes/travelTime.js';
import { FollowButton } from './FollowButton.js';

function getActivity({ activity, waypoints = [] }, points) {
  const modes = new Set(waypoints.slice(1).map(({ mode }) => mode));
  return activity ?? inferActivity({ mode: modes.size === 1 ? [...modes][0] : null, points });
}

export function RecordFollowButton({ record, points }) {
  const line = useMemo(
    () => ({ name: record.name, points, activity: getActivity(record, points) }),
    [record, points],
  );
  return <FollowButton line={line} />;
}
