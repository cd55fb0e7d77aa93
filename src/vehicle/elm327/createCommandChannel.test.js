import { AdapterFaultError, createCommandChannel } from './createCommandChannel.js';

function createChannel() {
  const write = jest.fn(async () => {});
  return { write, channel: createCommandChannel(write) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['04', '0800', '2E1234', 'ATSH7E0', '010C\r04', ''])(
  'refuses to send %j, which is not a read request',
  async (command) => {
    const { channel, write } = createChannel();

    await expect(channel.sendCommand(command, 100)).rejects.toThrow('not a read request');
    expect(write).not.toHaveBeenCalled();
  },
);

test('keeps one command in flight', async () => {
  const { channel, write } = createChannel();
  channel.sendCommand('010C', 100);

  await expect(channel.sendCommand('010D', 100)).rejects.toThrow('still in flight');
  expect(write).toHaveBeenCalledTimes(1);
});

test('discards a reply that arrives after the timeout', async () => {
  const { channel } = createChannel();
  const reply = channel.sendCommand('010D', 100);

  jest.advanceTimersByTime(600);
  channel.receiveBytes(Buffer.from('410D20\r>'));

  expect(await reply).toBe('');
});

test('reports a fault when no prompt follows within a second of the timeout', async () => {
  const reply = createChannel().channel.sendCommand('010D', 100);

  jest.advanceTimersByTime(1100);

  await expect(reply).rejects.toThrow(AdapterFaultError);
});

test('bounds a reply that never ends', async () => {
  const { channel } = createChannel();
  const reply = channel.sendCommand('010D', 100);

  channel.receiveBytes(Buffer.from(`${'A'.repeat(100_000)}>`));

  expect(await reply).toHaveLength(4096);
});

test('rejects the command when the write fails', async () => {
  const { channel, write } = createChannel();
  write.mockRejectedValue(new Error('write failed'));

  await expect(channel.sendCommand('010D', 100)).rejects.toThrow('write failed');
});
