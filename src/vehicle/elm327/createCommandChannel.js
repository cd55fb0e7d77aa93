const PROMPT_BYTE = 0x3e;
const MAX_TEXT_BYTE = 0x7e;
const MAX_REPLY_LENGTH = 4096;
const LATE_PROMPT_TIMEOUT_MS = 1000;

// Adapter settings and service 01, "show current data". Nothing else can reach the vehicle.
const READ_ONLY_COMMAND_PATTERN = /^(AT(I|Z|E0|L0|S0|H[01]|SP0|RV)|01[0-9A-F]{2})$/;

/** The adapter is connected but unresponsive or faulty, and needs a reset. */
export class AdapterFaultError extends Error {}

/**
 * Frames ELM327 commands over any byte stream: `write(bytes)` sends, and the owner passes incoming
 * bytes to `receiveBytes`. One command is in flight at a time.
 */
export function createCommandChannel(write) {
  let replyText = '';
  let pendingCommand = null;
  let closeError = null;

  function takePendingCommand() {
    const command = pendingCommand;
    clearTimeout(command?.timer);
    pendingCommand = null;
    return command;
  }

  // A byte sent before the prompt would interrupt the adapter, so a late prompt is awaited.
  function awaitLatePrompt() {
    pendingCommand.isLate = true;
    pendingCommand.timer = setTimeout(() => {
      const { command, timeoutMs, reject } = takePendingCommand();
      reject(new AdapterFaultError(`command ${command} got no prompt in timeoutMs ${timeoutMs}`));
    }, LATE_PROMPT_TIMEOUT_MS);
  }

  /** Rejects the pending command and every later one with `error`. */
  function close(error) {
    closeError ??= error;
    takePendingCommand()?.reject(closeError);
  }

  return {
    close,

    receiveBytes(bytes) {
      for (const byte of bytes) {
        if (byte === PROMPT_BYTE) {
          const command = takePendingCommand();
          command?.resolve(command.isLate ? '' : replyText);
          replyText = '';
        } else if (byte !== 0 && byte <= MAX_TEXT_BYTE && replyText.length < MAX_REPLY_LENGTH) {
          replyText += String.fromCharCode(byte);
        }
      }
    },

    /** Resolves to the text before the prompt, which is empty when it came after `timeoutMs`. */
    async sendCommand(command, timeoutMs) {
      if (!READ_ONLY_COMMAND_PATTERN.test(command)) {
        throw new Error(`command "${command}" is not a read request`);
      }
      if (closeError) throw closeError;
      if (pendingCommand) throw new Error(`command ${pendingCommand.command} is still in flight`);
      return new Promise((resolve, reject) => {
        const timer = setTimeout(awaitLatePrompt, timeoutMs);
        pendingCommand = { command, timeoutMs, timer, resolve, reject };
        replyText = '';
        write(Uint8Array.from(`${command}\r`, (character) => character.charCodeAt(0))).catch(close);
      });
    },
  };
}
