const MAX_PORT_COUNT = 6;

const expandUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
const createNordicUuid = (index) => `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`;
const VGATE_UUID = 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f';

// The service, notify and write UUIDs of known adapters.
const KNOWN_PORT_IDS = [
  ['fff0', 'fff1', 'fff2'].map(expandUuid), // OBDLink CX, Veepeak and many clones
  ['ffe0', 'ffe1', 'ffe1'].map(expandUuid), // LELink and HM-10 modules
  ['18f0', '2af0', '2af1'].map(expandUuid), // Vgate iCar Pro and vLinker
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', VGATE_UUID, VGATE_UUID], // Vgate's second profile
  [1, 3, 2].map(createNordicUuid), // Nordic UART
].map((uuids) => uuids.join('/'));

// Generic Access, Generic Attribute and Device Information.
const STANDARD_SERVICE_UUIDS = ['1800', '1801', '180a'].map(expandUuid);

/**
 * Returns the `{ id, input, output }` pairs of a notifying and a writable characteristic that could
 * be a serial port, known profiles first. Printers and heaters use the same services, so only a
 * probe can tell.
 */
export function listSerialPorts(characteristics) {
  const candidates = characteristics.filter(
    ({ serviceUuid }) => !STANDARD_SERVICE_UUIDS.includes(serviceUuid),
  );
  const ports = candidates
    .filter(({ canNotify }) => canNotify)
    .flatMap((input) =>
      candidates
        .filter(({ canWrite, serviceUuid }) => canWrite && serviceUuid === input.serviceUuid)
        .map((output) => ({
          id: [input.serviceUuid, input.uuid, output.uuid].join('/'),
          input,
          output,
        })),
    );
  return [
    ...KNOWN_PORT_IDS.flatMap((knownId) => ports.filter(({ id }) => id === knownId)),
    ...ports.filter(({ id }) => !KNOWN_PORT_IDS.includes(id)),
  ].slice(0, MAX_PORT_COUNT);
}
