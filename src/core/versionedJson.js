export function serializeVersioned(formatVersion, value) {
  return JSON.stringify({ formatVersion, value });
}

/** Reverses serializeVersioned. Throws when `text` is damaged or has another format version. */
export function parseVersioned(expectedVersion, text) {
  const { formatVersion, value } = JSON.parse(text);
  if (formatVersion !== expectedVersion) {
    throw new Error(`formatVersion is ${formatVersion}, expected ${expectedVersion}`);
  }
  return value;
}
