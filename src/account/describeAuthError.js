const WRONG_CREDENTIALS = 'That email and password don’t match. Check them and try again.';

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/invalid-email': 'That email address isn’t valid.',
  'auth/email-already-in-use': 'There is already an account with this email. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements':
    'Choose a stronger password, with capitals, numbers and symbols.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, then try again.',
  'auth/network-request-failed': 'No connection. Check your signal and try again.',
};

export function describeAuthError({ code }) {
  return MESSAGES_BY_CODE[code] ?? 'That didn’t work. Try again in a moment.';
}

export function describeDeletionError(error) {
  if (MESSAGES_BY_CODE[error.code] === WRONG_CREDENTIALS) return 'That password isn’t right.';
  return MESSAGES_BY_CODE[error.code] ?? 'The deletion didn’t finish. Try again to complete it.';
}
