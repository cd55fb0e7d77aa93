import { layoutStyles } from '../../ui/Row.js';
import { FollowButton } from './FollowButton.js';

function getActivity({ activity, waypoints = [] }) {
  const isRoadRoute =
    waypoints.length > 1 && waypoints.slice(1).every(({ mode }) => mode === 'roads');
  return isRoadRoute ? 'drive' : activity;
}

export function RecordFollowButton({ record, points }) {
  const line = { name: record.name, points, activity: getActivity(record) };
  return <FollowButton line={line} style={layoutStyles.fill} />;
}
