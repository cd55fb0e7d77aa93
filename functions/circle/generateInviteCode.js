import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from './circleSchemas.js';

// Omits the characters that resemble each other: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V.
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export function generateInviteCode() {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}
