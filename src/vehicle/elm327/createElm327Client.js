import { createPidCommand, PARAMETERS } from './parameters.js';
import {
  isRejection,
  parseBitmapReply,
  parseParameterReply,
  parseVoltageReply,
  splitReply,
} from './parseReply.js';

const COMMAND_TIMEOUT_MS = 2000;
const RESET_TIMEOUT_MS = 5000;
const PROTOCOL_SEARCH_TIMEOUT_MS = 20_000;

// Echo, line feeds, spaces and headers off; automatic protocol. The parser accepts every format, so
// an adapter may reject any of them.
const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH0', 'ATSP0'];
const LATER_BITMAP_PIDS = [0x20, 0x40];

/** Reads a vehicle through an ELM327 command channel. */
export function createElm327Client({ sendCommand }) {
  let supportedPids = [];

  async function sendWithRetry(command, timeoutMs = COMMAND_TIMEOUT_MS) {
    const reply = await sendCommand(command, timeoutMs);
    return isRejection(splitReply(command, reply)) ? sendCommand(command, timeoutMs) : reply;
  }

  async function readBitmap(basePid, timeoutMs) {
    return parseBitmapReply(basePid, await sendWithRetry(createPidCommand(basePid), timeoutMs));
  }

  async function readFirstBitmap() {
    const result = await readBitmap(0, PROTOCOL_SEARCH_TIMEOUT_MS);
    if (result.value?.length !== 0) return result;
    // Some clones return an all-zero bitmap on ISO 9141 while headers are off.
    await sendCommand('ATH1', COMMAND_TIMEOUT_MS);
    return readBitmap(0, PROTOCOL_SEARCH_TIMEOUT_MS);
  }

  const isSupported = (key) => supportedPids.includes(PARAMETERS[key].pid);

  return {
    async resetAdapter() {
      await sendWithRetry('ATZ', RESET_TIMEOUT_MS);
      for (const command of SETUP_COMMANDS) await sendCommand(command, COMMAND_TIMEOUT_MS);
    },

    /** Resolves to the keys of the supported readings, or to null when no ECU answers. */
    async detectVehicle() {
      const { status, value } = await readFirstBitmap();
      if (status !== 'ok') return null;
      supportedPids = value;
      for (const basePid of LATER_BITMAP_PIDS) {
        if (!supportedPids.includes(basePid)) break;
        supportedPids.push(...((await readBitmap(basePid)).value ?? []));
      }
      return Object.keys(PARAMETERS).filter((key) => key === 'voltage' || isSupported(key));
    },

    /** Resolves to a result of parseReply.js. `isFromAdapter` marks one that involved no ECU. */
    async readValue(key) {
      if (key === 'voltage' && !isSupported(key)) {
        return { ...parseVoltageReply(await sendWithRetry('ATRV')), isFromAdapter: true };
      }
      const parameter = PARAMETERS[key];
      return parseParameterReply(parameter, await sendWithRetry(createPidCommand(parameter.pid)));
    },
  };
}
