import { SIMULATED_PATHS } from '../gpsSimulator.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { Checkbox, Section, Select } from './fields.js';
import { VehicleControls } from './VehicleControls.js';
import { WeatherControls } from './WeatherControls.js';

const PATH_OPTIONS = Object.entries(SIMULATED_PATHS).map(([path, { label }]) => [path, label]);
const TIME_SCALE_OPTIONS = [1, 5, 20, 60].map((scale) => [scale, `${scale}×`]);
const PERMISSION_OPTIONS = [
  ['always', 'Always'],
  ['whileInUse', 'While in use'],
  ['undetermined', 'Not asked yet'],
  ['denied', 'Denied'],
];

export function DevPanel({ controls, values, isOverlay }) {
  const { runtime } = controls;
  const bindControl = (name) => ({
    value: values[name],
    onChange: (value) => controls.setControls({ [name]: value }),
  });
  return (
    <aside className={isOverlay ? 'dev-panel overlay' : 'dev-panel'}>
      <h1>Simulated phone</h1>
      <Section title="GPS">
        <Select label="Path" options={PATH_OPTIONS} {...bindControl('path')} />
        <Select label="Speed of time" options={TIME_SCALE_OPTIONS} {...bindControl('timeScale')} />
        <Checkbox label="Stand still" {...bindControl('isStill')} />
        <Checkbox label="Leave the route" {...bindControl('isOffRoute')} />
        <Checkbox label="Weak signal" {...bindControl('hasWeakSignal')} />
        <button onClick={() => controls.skipSeconds(600)}>Skip 10 minutes</button>
      </Section>
      <Section title="Location permission">
        <Select label="Level" options={PERMISSION_OPTIONS} {...bindControl('permissionLevel')} />
        <Checkbox label="Approximate only" {...bindControl('isApproximate')} />
        <Checkbox label="Location services off" {...bindControl('areServicesOff')} />
      </Section>
      <Section title="Phone">
        <Checkbox label="No connection" {...bindControl('isOffline')} />
        <Checkbox label="App in the background" {...bindControl('isBackground')} />
        <button onClick={controls.restartProcess}>Restart the process</button>
        <button onClick={runtime.platform.backButton.pressButton}>Android back</button>
      </Section>
      <VehicleControls runtime={runtime} />
      <WeatherControls runtime={runtime} />
      {runtime.firebase && (
        <Section title={`Test logins (password ${TEST_PASSWORD})`}>
          {TEST_LOGINS.map(({ email }) => (
            <button key={email} onClick={() => controls.signIn(email)}>
              {email}
            </button>
          ))}
        </Section>
      )}
    </aside>
  );
}
