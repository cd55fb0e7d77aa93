import { getDistanceM } from '../geo/distance.js';
import { METRES_PER_MILE } from '../ui/formatUnits.js';
import { POST_TYPES } from './postSchema.js';

// A category is 'all', a key of POST_TYPES, or 'own': the user's posts at any distance.
export const CATEGORIES = [
  { value: 'all', label: 'All' },
  ...Object.entries(POST_TYPES).map(([value, { pluralLabel }]) => ({ value, label: pluralLabel })),
  { value: 'own', label: 'My posts' },
];

const RADII = {
  nearest: { kilometres: 5, miles: 3 },
  local: { kilometres: 25, miles: 15 },
  extended: { kilometres: 50, miles: 30 },
  regional: { kilometres: 250, miles: 150 },
  unlimited: null,
};

export const RADIUS_IDS = Object.keys(RADII);

/** Returns `{ radiusM, label }` in round figures of `units`; `radiusM` is null for no limit. */
export function describeRadius(radiusId, units) {
  const radius = RADII[radiusId];
  if (!radius) return { radiusM: null, label: 'Anywhere' };
  return units === 'imperial'
    ? { radiusM: radius.miles * METRES_PER_MILE, label: `${radius.miles} mi` }
    : { radiusM: radius.kilometres * 1000, label: `${radius.kilometres} km` };
}

/** Returns `{ authorId, type, radiusM }`, in which null means no constraint. */
export function createCriteria({ category, radiusId }, units, userId) {
  if (category === 'own') return { authorId: userId, type: null, radiusM: null };
  return {
    authorId: null,
    type: category === 'all' ? null : category,
    radiusM: describeRadius(radiusId, units).radiusM,
  };
}

export function matchesCriteria(post, { authorId, type, radiusM }, center) {
  return (
    (authorId === null ? !post.hidden : post.authorId === authorId) &&
    (type === null || post.type === type) &&
    (radiusM === null || getDistanceM(center, post) <= radiusM)
  );
}
