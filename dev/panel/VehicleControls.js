import { useState } from 'react';
import { Checkbox, Section, Select } from './fields.js';

const RADIO_OPTIONS = [
  ['on', 'On'],
  ['bluetoothOff', 'Off'],
  ['unsupported', 'Not fitted'],
];
const PERMISSION_OPTIONS = [
  ['granted', 'Allowed'],
  ['bluetoothDenied', 'Denied'],
  ['locationDenied', 'Location denied'],
];
const DELAY_OPTIONS = [30, 100, 400].map((delayMs) => [delayMs, `${delayMs} ms`]);

export function VehicleControls({ runtime }) {
  const { bluetooth } = runtime.platform;
  const [values, setValues] = useState({ ...bluetooth.state });
  const bindControl = (name) => ({
    value: values[name],
    onChange(value) {
      bluetooth.setState({ [name]: value });
      setValues({ ...bluetooth.state });
    },
  });
  return (
    <Section title="Vehicle">
      <Select label="Bluetooth" options={RADIO_OPTIONS} {...bindControl('radio')} />
      <Select label="Permission" options={PERMISSION_OPTIONS} {...bindControl('permission')} />
      <Checkbox label="Adapter plugged in" {...bindControl('isPluggedIn')} />
      <Checkbox label="Ignition on" {...bindControl('isIgnitionOn')} />
      <Select label="Response time" options={DELAY_OPTIONS} {...bindControl('responseDelayMs')} />
    </Section>
  );
}
