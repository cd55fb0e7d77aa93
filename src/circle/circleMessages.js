import { INVITE_LIFETIME_HOURS, MAX_MEMBER_COUNT } from '../../functions/circle/circleSchemas.js';

const REFUSAL_MESSAGES = {
  codeExpired: 'Code expired',
  unknownCode: 'No circle has this code. Check it and try again.',
  circleFull: `This circle is full. It already has ${MAX_MEMBER_COUNT} members.`,
  alreadyMember: 'You are already a member of this circle.',
  tooManyAttempts: 'Too many attempts. Try again in an hour.',
  inAnotherCircle: 'You are already in a circle.',
  notMember: 'You are no longer in this circle.',
  notOwner: 'Only the owner of the circle can do this.',
  unknownMember: 'This person is no longer in the circle.',
  noProfile: 'Your account is still being set up. Try again in a moment.',
};

/** Returns the user's message for an `error` of a circle function. */
export function describeCircleError(error) {
  return (
    REFUSAL_MESSAGES[error.details?.reason] ??
    'Headland could not be reached. Check your connection and try again.'
  );
}

export function formatInviteMessage(circleName, code) {
  return `Join ${circleName} on Headland so that we can see each other on the map. Open the Circle tab within ${INVITE_LIFETIME_HOURS} hours and enter this invite code: ${code}`;
}

/** Returns the code of a pasted invite message; returns any other `text` unchanged. */
export function extractInviteCode(text) {
  return /invite code: (\w+)\s*$/.exec(text)?.[1] ?? text;
}
