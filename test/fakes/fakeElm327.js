const FRAGMENT_SIZES = [7, 20, 3, 12, 1];
const DEFAULT_SETTINGS = { E: true, L: false, S: true, H: false };

// The engine and the transmission. Neither reports the fuel level, 0x2F.
export const DEFAULT_ECUS = [
  { header: '7E8', pids: [0x04, 0x05, 0x0c, 0x0d, 0x11, 0x20, 0x21, 0x40, 0x42] },
  { header: '7E9', pids: [0x05, 0x0c, 0x0d] },
];

const formatHex = (value) => value.toString(16).toUpperCase().padStart(2, '0');
const splitWord = (value) => [Math.round(value) >> 8, Math.round(value) & 0xff];

/** Returns the data bytes of `pid` for a drive on a winding road. */
function simulateParameter(pid, timeMs) {
  const getWave = (periodS) => Math.sin((2 * Math.PI * timeMs) / (periodS * 1000));
  const engineLoad = 0.6 * getWave(170) + 0.3 * getWave(61) + 0.1 * getWave(9);
  return {
    0x05: [Math.round(40 + 89 + 4 * getWave(900))],
    0x0c: splitWord(4 * (2200 + 800 * engineLoad)),
    0x0d: [Math.round(72 + 22 * engineLoad)],
    0x11: [Math.round(2.55 * (26 + 14 * engineLoad))],
    0x2f: [158],
    0x42: splitWord(1000 * (14.05 + 0.2 * getWave(260) + 0.1 * getWave(95))),
  }[pid];
}

function createBitmap(basePid, pids) {
  const bytes = [0, 0, 0, 0];
  for (const bitIndex of pids.map((pid) => pid - basePid - 1)) {
    if (bitIndex >= 0 && bitIndex < 32) bytes[bitIndex >> 3] |= 0x80 >> (bitIndex % 8);
  }
  return bytes;
}

/**
 * An ELM327 at the byte level, with echo, several ECUs and fragmented replies. It reads `ecus`,
 * `isIgnitionOn`, `responseDelayMs` and `overrideReply` from `state` for every command, and appends
 * to `state.commands`. `overrideReply(command)` may return raw reply text, or null for silence.
 */
export function createFakeElm327({ clock, state, onBytes }) {
  let settings = { ...DEFAULT_SETTINGS };
  let isProtocolKnown = false;
  let inputText = '';
  let replyTimer = null;
  let fragmentIndex = 0;

  function answerAdapterCommand(command) {
    const [, settingName, digit] = /^AT([ELSH])([01])$/.exec(command) ?? [];
    if (settingName) settings[settingName] = digit === '1';
    if (command === 'ATZ') {
      settings = { ...DEFAULT_SETTINGS };
      isProtocolKnown = false;
    }
    const replies = {
      ATZ: ['\xFC', '', 'ELM327 v1.5'],
      ATI: ['ELM327 v1.5'],
      ATSP0: ['OK'],
      ATRV: [state.isIgnitionOn ? '14.2V' : '12.5V'],
    };
    return settingName ? ['OK'] : (replies[command] ?? ['?']);
  }

  function formatFrame({ header, pids }, pid) {
    const data = pid % 0x20 === 0 ? createBitmap(pid, pids) : simulateParameter(pid, clock.now());
    const payload = [0x41, pid, ...data].map(formatHex);
    const fields = settings.H ? [header, formatHex(payload.length), ...payload] : payload;
    return fields.join(settings.S ? ' ' : '');
  }

  function answerVehicleCommand(command) {
    const progressLines = isProtocolKnown ? [] : ['SEARCHING...'];
    if (!state.isIgnitionOn)
      return isProtocolKnown ? ['NO DATA'] : [...progressLines, 'UNABLE TO CONNECT'];
    isProtocolKnown = true;
    const pid = parseInt(command.slice(2), 16);
    const frames = state.ecus
      .filter(({ pids }) => pid === 0 || pids.includes(pid))
      .map((ecu) => formatFrame(ecu, pid));
    return [...progressLines, ...(frames.length > 0 ? frames : ['NO DATA'])];
  }

  function createReply(command) {
    const overriddenReply = state.overrideReply?.(command);
    if (overriddenReply !== undefined) return overriddenReply ?? '';
    const echoLines = settings.E ? [command] : [];
    const lines = /^01[0-9A-F]{2}$/.test(command)
      ? answerVehicleCommand(command)
      : answerAdapterCommand(command);
    return [...echoLines, ...lines, '', '>'].join(settings.L ? '\r\n' : '\r');
  }

  function sendReply(text) {
    replyTimer = null;
    const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
    for (let index = 0; index < bytes.length; fragmentIndex += 1) {
      const size = FRAGMENT_SIZES[fragmentIndex % FRAGMENT_SIZES.length];
      onBytes(bytes.subarray(index, index + size));
      index += size;
    }
  }

  return {
    receiveBytes(bytes) {
      inputText += String.fromCharCode(...bytes);
      if (!inputText.endsWith('\r')) return;
      const command = inputText.slice(0, -1);
      inputText = '';
      state.commands.push(command);
      if (state.commands.length > 10_000) state.commands.splice(0, 5000);
      // Input that arrives before the prompt interrupts the running request.
      const isInterrupted = replyTimer !== null;
      clearTimeout(replyTimer);
      replyTimer = setTimeout(
        () => sendReply(isInterrupted ? 'STOPPED\r\r>' : createReply(command)),
        state.responseDelayMs,
      );
    },
    powerOff: () => clearTimeout(replyTimer),
  };
}
