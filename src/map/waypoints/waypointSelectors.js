import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../../tracks/librarySlice.js';

export const selectWaypoints = createSelector([selectRecords], (records) =>
  records.filter(({ kind }) => kind === 'waypoint'),
);

/** Returns "Waypoint N", numbered after the highest default name in use. */
export const selectDefaultWaypointName = createSelector([selectWaypoints], (waypoints) => {
  const highestNumber = waypoints.reduce(
    (highest, { name }) => Math.max(highest, /^Waypoint (\d{1,6})$/.exec(name)?.[1] ?? 0),
    0,
  );
  return `Waypoint ${highestNumber + 1}`;
});
