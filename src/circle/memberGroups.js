import { getDistanceM } from '../geo/distance.js';
import { getMetresPerPixel } from '../geo/mercator.js';

// Avatars that are closer than this hide each other's initials.
const MIN_SEPARATION_PX = 32;

/** Returns true when a marker at `position` covers `otherPosition` at map `zoom`. */
export function isWithinMarker(position, otherPosition, zoom) {
  const distancePx = getDistanceM(position, otherPosition) / getMetresPerPixel(position.lat, zoom);
  return distancePx < MIN_SEPARATION_PX;
}

/**
 * Splits the `members` who have a position into groups whose markers would overlap at `zoom`.
 * Each group is an array, and is drawn at the position of its first member.
 */
export function groupMembers(members, zoom) {
  const groups = [];
  for (const member of members.filter(({ position }) => position)) {
    const group = groups.find(([first]) => isWithinMarker(first.position, member.position, zoom));
    if (group) group.push(member);
    else groups.push([member]);
  }
  return groups;
}

export const excludeCurrentUser = (members) =>
  members.filter(({ isCurrentUser }) => !isCurrentUser);
