const toWord = ([high, low]) => 256 * high + low;
const toPercent = ([value]) => (100 * value) / 255;

/** The service 01 parameters of SAE J1979 that the app reads, by reading key. */
export const PARAMETERS = {
  rpm: { pid: 0x0c, byteCount: 2, decode: (bytes) => toWord(bytes) / 4 },
  speedKmh: { pid: 0x0d, byteCount: 1, decode: ([value]) => value },
  coolantC: { pid: 0x05, byteCount: 1, decode: ([value]) => value - 40 },
  throttlePct: { pid: 0x11, byteCount: 1, decode: toPercent },
  fuelPct: { pid: 0x2f, byteCount: 1, decode: toPercent },
  voltage: { pid: 0x42, byteCount: 2, decode: (bytes) => toWord(bytes) / 1000 },
};

export const formatHexByte = (value) => value.toString(16).toUpperCase().padStart(2, '0');
export const createPidCommand = (pid) => `01${formatHexByte(pid)}`;
