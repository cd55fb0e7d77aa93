import { createPidCommand, formatHexByte } from './parameters.js';

// Where the payload starts, in hex digits: no header, 11-bit CAN, ISO or J1850, and 29-bit CAN.
const PAYLOAD_INDEXES = [0, 5, 6, 10];
const ENGINE_HEADER_PATTERN = /^(7E8|18DAF110)/;
const PROGRESS_PATTERN = /^(SEARCHING\.*|BUSINIT:?\.*OK)/;
const UNREACHABLE_PATTERN = /^(UNABLETOCONNECT|CANERROR|BUSINIT:?\.*ERROR)/;
const MAX_VOLTAGE = 65.535;
const BITMAP_BYTE_COUNT = 4;

// The status of each negative response code. 78 means "pending" and has none.
const NEGATIVE_STATUSES = {
  11: 'unsupported',
  12: 'unsupported',
  31: 'unsupported',
  21: 'noData',
  22: 'noData',
};

/** Returns the lines of `reply` in uppercase, without spaces, the echo and progress text. */
export function splitReply(command, reply) {
  return reply
    .toUpperCase()
    .split(/[\r\n]/)
    .map((line) => line.replaceAll(' ', '').replace(PROGRESS_PATTERN, ''))
    .filter((line) => line !== '' && line !== command);
}

/** Returns the `digitCount` hex digits that follow `prefix` in `line`, or null. */
function findPayload(line, prefix, digitCount) {
  if (!/^[0-9A-F]+$/.test(line)) return null;
  const index = PAYLOAD_INDEXES.find((candidate) => line.startsWith(prefix, candidate));
  if (index === undefined) return null;
  const payload = line.slice(index + prefix.length, index + prefix.length + digitCount);
  return payload.length === digitCount ? payload : null;
}

/** Returns the data bytes of each ECU that answered, the engine's first. */
function listAnswers(lines, pid, byteCount) {
  return [
    ...lines.filter((line) => ENGINE_HEADER_PATTERN.test(line)),
    ...lines.filter((line) => !ENGINE_HEADER_PATTERN.test(line)),
  ]
    .map((line) => findPayload(line, `41${formatHexByte(pid)}`, 2 * byteCount))
    .filter(Boolean)
    .map((payload) => payload.match(/../g).map((digits) => parseInt(digits, 16)));
}

/** Returns true when the adapter did not understand the command or was interrupted. */
export function isRejection(lines) {
  return lines.some((line) => line === '?' || line.endsWith('STOPPED'));
}

function classifyFailure(lines) {
  if (lines.some((line) => UNREACHABLE_PATTERN.test(line))) return 'unreachable';
  const negativeStatuses = lines.map((line) => NEGATIVE_STATUSES[findPayload(line, '7F01', 2)]);
  if (lines.includes('NODATA') || negativeStatuses.includes('noData')) return 'noData';
  return negativeStatuses.includes('unsupported') ? 'unsupported' : 'fault';
}

// Each parser returns `{ status: 'ok', value }`, or `{ status }` with 'noData', 'unsupported',
// 'unreachable' or 'fault'.

export function parseParameterReply({ pid, byteCount, decode }, reply) {
  const lines = splitReply(createPidCommand(pid), reply);
  const [bytes] = listAnswers(lines, pid, byteCount);
  return bytes ? { status: 'ok', value: decode(bytes) } : { status: classifyFailure(lines) };
}

/** `value` lists the PIDs after `basePid` that any ECU supports. */
export function parseBitmapReply(basePid, reply) {
  const lines = splitReply(createPidCommand(basePid), reply);
  const bitmaps = listAnswers(lines, basePid, BITMAP_BYTE_COUNT);
  if (bitmaps.length === 0) return { status: classifyFailure(lines) };
  const value = Array.from({ length: 8 * BITMAP_BYTE_COUNT }, (_, bitIndex) => bitIndex)
    .filter((bitIndex) => bitmaps.some((bytes) => bytes[bitIndex >> 3] & (0x80 >> (bitIndex % 8))))
    .map((bitIndex) => basePid + bitIndex + 1);
  return { status: 'ok', value };
}

/** Parses the reply to ATRV, the adapter's own measurement of its supply. */
export function parseVoltageReply(reply) {
  const lines = splitReply('ATRV', reply);
  const value = parseFloat(lines.find((line) => /^\d\d?(\.\d+)?V?$/.test(line)));
  if (value <= MAX_VOLTAGE) return { status: 'ok', value };
  return { status: lines.includes('?') ? 'unsupported' : 'fault' };
}
