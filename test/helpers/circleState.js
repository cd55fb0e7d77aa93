import { offsetPosition } from '../../src/geo/distance.js';
import { ORIGIN, START_MS } from './fixtures.js';

export const MORGAN = { uid: 'morgan', email: 'morgan@headland.test', displayName: 'Morgan' };

export const FAMILY = {
  id: 'family',
  name: 'Family',
  ownerId: 'morgan',
  memberIds: ['morgan', 'jo', 'sam'],
  memberNames: { morgan: 'Morgan', jo: 'Jo', sam: 'Sam' },
  inviteCode: null,
  inviteExpiresAtMs: null,
};

/** Returns a share as the store holds it, `northM` from ORIGIN. */
export function createShare({ northM = 0, isPaused = false, seenAtMs = START_MS } = {}) {
  const position = isPaused ? null : { ...offsetPosition(ORIGIN, 0, northM), accuracy: 5 };
  return { isPaused, position, speedMps: null, batteryPercent: 80, seenAtMs };
}
