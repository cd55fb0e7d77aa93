export const TEST_PASSWORD = 'headland-dev';

/** Accounts of the Auth emulator. `new` has no data. */
export const TEST_LOGINS = ['Morgan', 'Jo', 'Sam', 'Robin', 'Alex', 'New'].map((displayName) => ({
  uid: displayName.toLowerCase(),
  email: `${displayName.toLowerCase()}@headland.test`,
  displayName,
}));
