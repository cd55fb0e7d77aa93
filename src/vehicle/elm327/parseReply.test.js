import fc from 'fast-check';
import { createCommandChannel } from './createCommandChannel.js';
import { PARAMETERS } from './parameters.js';
import {
  isRejection,
  parseBitmapReply,
  parseParameterReply,
  parseVoltageReply,
  splitReply,
} from './parseReply.js';

const MASS_AIR_FLOW = { pid: 0x10, byteCount: 2, decode: ([a, b]) => (256 * a + b) / 100 };
const RANGES = {
  rpm: [0, 16383.75],
  speedKmh: [0, 255],
  coolantC: [-40, 215],
  throttlePct: [0, 100],
  fuelPct: [0, 100],
  voltage: [0, 65.535],
};

const toBytes = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const createOk = (value) => ({ status: 'ok', value: expect.closeTo(value, 2) });
const parseLines = (command) => (reply) => splitReply(command, reply);
const parseRejection = (command) => (reply) => isRejection(splitReply(command, reply));
const parseValue = (key) => (reply) => parseParameterReply(PARAMETERS[key], reply);

/** Returns the bitmap as hex digits, or the status of a failure. */
const parseBitmap = (basePid) => (reply) => {
  const { status, value } = parseBitmapReply(basePid, reply);
  const bitmap = value?.reduce((sum, pid) => sum + 2 ** (basePid + 32 - pid), 0);
  return bitmap?.toString(16).toUpperCase() ?? status;
};

function receiveReply(fragments) {
  const channel = createCommandChannel(async () => {});
  const reply = channel.sendCommand('ATI', 1000);
  fragments.forEach(channel.receiveBytes);
  return reply;
}

test.each([
  ['\xFC\r\rELM327 v1.5\r\r>', parseLines('ATZ'), ['ELM327V1.5']],
  ['ATE0\rOK\r\r>', parseLines('ATE0'), ['OK']],
  ['13.4V\r\r>', parseVoltageReply, createOk(13.4)],
  [
    'SEARCHING...\r7EA 06 41 00 98 3A 80 13 \r7E8 06 41 00 BE 3F A8 13 \r\r>',
    parseBitmap(0),
    'BE3FA813',
  ],
  ['412080018001\r4120A011A001\r\r>', parseBitmap(0x20), 'A011A001'],
  ['414040000000\r414044C00001\r\r>', parseBitmap(0x40), '44C00001'],
  ['4100BE3EA817AA\r\r>', parseBitmap(0), 'BE3EA817'],
  ['BUS INIT: OK\r48 6B 13 41 00 BE 1F B8 11 AD \r\r>', parseBitmap(0), 'BE1FB811'],
  ['410C0D96\r\n410C0D8C\r\n\r\n>', parseValue('rpm'), createOk(869.5)],
  ['410C0AF4000000\r>', parseValue('rpm'), createOk(701)],
  ['7E8 03 41 0D 00\r\r>', parseValue('speedKmh'), createOk(0)],
  ['410C0D7B\r\r>', parseValue('speedKmh'), { status: 'fault' }],
  ['41 11 21\r\r>', parseValue('throttlePct'), createOk(12.94)],
  ['\x0041 05\x00 7B\r\r>', parseValue('coolantC'), createOk(83)],
  ['7F 01 12\r41 2F 80\r\r>', parseValue('fuelPct'), createOk(50.2)],
  ['41423584\r\r>', parseValue('voltage'), createOk(13.7)],
  ['0110\r4110017C\r\r>', (reply) => parseParameterReply(MASS_AIR_FLOW, reply), createOk(3.8)],
  ['7E8037F0122\r\r>', parseBitmap(0), 'noData'],
  ['NO DATA\r\r>', parseBitmap(0), 'noData'],
  ['SEARCHING...\rUNABLE TO CONNECT\r\r>', parseBitmap(0), 'unreachable'],
  ['BUS INIT: ERROR\r\r>', parseBitmap(0), 'unreachable'],
  ['CAN ERROR\r\r>', parseBitmap(0), 'unreachable'],
  ['STOPPED\r\r>', parseRejection('ATD'), true],
  ['AT FC SM 1\r?\r\r>', parseRejection('ATFCSM1'), true],
  ['7E9 03 41 0D 10\r7E8 03 41 0D 20\r\r>', parseValue('speedKmh'), createOk(32)],
  ['18 DA F1 10 03 41 0D 20\r\r>', parseValue('speedKmh'), createOk(32)],
  ['7F 01 78\r41 0D 20\r\r>', parseValue('speedKmh'), createOk(32)],
  ['7F 01 31\r\r>', parseValue('fuelPct'), { status: 'unsupported' }],
  ['410C0D\r\r>', parseValue('rpm'), { status: 'fault' }],
  ['41 0C 0D 96 <DATA ERROR\r\r>', parseValue('rpm'), { status: 'fault' }],
])('decodes %j when it is split at any index', async (rawReply, parse, expected) => {
  const bytes = toBytes(rawReply);
  for (let index = 0; index <= bytes.length; index += 1) {
    const reply = await receiveReply([bytes.subarray(0, index), bytes.subarray(index)]);

    expect(parse(reply)).toEqual(expected);
  }
});

test('garbage neither throws nor yields a reading out of range', async () => {
  const token = fc.oneof(
    fc.constantFrom('410C', '410D', '4105', '4111', '412F', '4142', '4100', '7F01', '7E8', '\r'),
    fc.constantFrom('FF', '00', '99', '-', '.', 'V', ' ', '?', 'NO DATA', '1e9'),
    fc.nat(255).map((byte) => String.fromCharCode(byte)),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(token), async (tokens) => {
      const reply = await receiveReply([toBytes(`${tokens.join('')}>`)]);
      const results = [
        ...Object.keys(PARAMETERS).map((key) => [parseValue(key)(reply), RANGES[key]]),
        [parseVoltageReply(reply), RANGES.voltage],
      ];
      const isValid = ([{ status, value }, [min, max]]) =>
        status === 'ok' ? value >= min && value <= max : value === undefined;

      expect(results.filter((result) => !isValid(result))).toEqual([]);
      expect(() => parseBitmapReply(0, reply)).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
