import { waitForPromise } from '../../core/abortable.js';
import { createCommandChannel } from '../elm327/createCommandChannel.js';
import { listSerialPorts } from './listSerialPorts.js';

// The first subscription to an adapter that bonds waits for the system's pairing dialog.
const PAIRING_TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 3000;

/** The device connected, and none of its characteristics answers like an ELM327. */
export class NotAnAdapterError extends Error {}

/** Opens a command channel on `port` that closes when `signal` aborts or `close` is called. */
function openChannel({ input, output }, signal) {
  const channel = createCommandChannel(output.write);
  const unsubscribe = input.subscribe({ onBytes: channel.receiveBytes, onError: channel.close });

  function close() {
    signal.removeEventListener('abort', close);
    channel.close(new Error('channel is closed'));
    unsubscribe();
  }

  signal.addEventListener('abort', close);
  return { sendCommand: channel.sendCommand, close };
}

async function findAdapterPort(characteristics, storedPortId, signal) {
  const ports = listSerialPorts(characteristics);
  const storedPort = ports.find(({ id }) => id === storedPortId);
  for (const [index, port] of (storedPort ? [storedPort] : ports).entries()) {
    const channel = openChannel(port, signal);
    try {
      const isFirstContact = index === 0 && !storedPort;
      await channel.sendCommand('ATI', isFirstContact ? PAIRING_TIMEOUT_MS : PROBE_TIMEOUT_MS);
      return { channel, portId: port.id };
    } catch (error) {
      if (signal.aborted || storedPort) throw error;
      console.warn(`Port ${port.id} did not answer ATI`, error);
      channel.close();
    }
  }
  throw new NotAnAdapterError(`none of ${ports.length} ports answered ATI`);
}

/**
 * Connects to `device`, calls `runSession({ channel, portId, signal })`, and always disconnects
 * afterwards. The session's signal aborts when the link is lost or the given `signal` aborts.
 */
export async function connectAdapter({ bluetooth, device, signal }, runSession) {
  const link = new AbortController();
  const abortLink = () => link.abort();
  let unsubscribe;
  try {
    const characteristics = await waitForPromise(bluetooth.connect(device.id), signal);
    signal.addEventListener('abort', abortLink);
    unsubscribe = bluetooth.subscribeToDisconnection(device.id, abortLink);
    const port = await findAdapterPort(characteristics, device.portId, link.signal);
    await runSession({ ...port, signal: link.signal });
  } finally {
    signal.removeEventListener('abort', abortLink);
    unsubscribe?.();
    abortLink();
    await bluetooth.disconnect(device.id).catch(console.warn);
  }
}
