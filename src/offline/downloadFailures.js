/** Why a download was refused or stopped, in the user's words. */
export const FAILURES = {
  areaLimit: {
    message: 'An area can hold at most 2 GB. Choose a smaller area, fewer layers or less detail.',
    canRetry: false,
  },
  providerLimit: {
    message:
      'This is more than the OpenStreetMap provider allows in one download. Choose a smaller area.',
    canRetry: false,
  },
  storage: { message: 'There is not enough free space on this phone.', canRetry: true },
  noData: { message: 'These layers have no map data here.', canRetry: true },
  network: { message: 'The map server could not be reached.', canRetry: true },
  server: { message: 'The map server sent an error. Try again later.', canRetry: true },
};

/** `reason` is a key of FAILURES. */
export class DownloadError extends Error {
  constructor(reason, message, cause) {
    super(message, { cause });
    this.name = 'DownloadError';
    this.reason = reason;
  }
}
