import { expect, test } from '../browser/fixtures.js';
import { showOverlay } from '../browser/store.js';

const setAdapterState = (phone, changes) =>
  phone.page.evaluate(
    (value) => window.devControls.runtime.platform.bluetooth.setState(value),
    changes,
  );

/** Fills the charts with nine minutes that lead up to the live values. */
function addHistory(phone) {
  return phone.page.evaluate(() => {
    const { platform, vehicle } = window.devControls.runtime;
    const amplitudes = { coolantC: 3, throttlePct: 9, voltage: 0.25 };
    const liveValues = Object.keys(amplitudes).map((key) => [key, vehicle.readings.getValue(key)]);
    for (let index = 0; index < 180; index += 1) {
      platform.clock.advanceTime(3000);
      liveValues.forEach(([key, value], keyIndex) => {
        const wave = Math.sin(index / (40 - 15 * keyIndex)) + 0.4 * Math.sin(index / 17);
        vehicle.readings.addValue(key, value + amplitudes[key] * wave);
      });
    }
  });
}

test('vehicle', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const showState = async (text, name) => {
    await expect(phone.getText(text)).toBeVisible();
    await phone.saveScreenshot(`vehicle-${name}`);
  };
  await phone.pressButton('Vehicle');
  await showState('Scan for adapters', 'start');

  await setAdapterState(phone, { permission: 'bluetoothDenied' });
  await phone.pressButton('Scan for adapters');
  await showState('Bluetooth is not allowed', 'denied');
  await setAdapterState(phone, { permission: 'granted', radio: 'bluetoothOff' });
  await phone.pressButton('Try again');
  await showState('Bluetooth is off', 'bluetooth-off');
  await setAdapterState(phone, { radio: 'on', isPluggedIn: false });
  await showState('Looking for adapters', 'scanning');
  await showState('No adapter found', 'none-found');
  await setAdapterState(phone, { isPluggedIn: true, isIgnitionOn: false });
  await phone.pressButton('Scan again');
  await showState('Choose your adapter', 'found');

  await phone.pressButton('Connect to OBDLink CX');
  await showState('Ignition off', 'ignition-off');
  await setAdapterState(phone, { isIgnitionOn: true });
  await expect(phone.page.getByLabel(/^Battery: \d/)).toBeVisible();
  await expect(phone.page.getByLabel(/^Throttle: \d/)).toBeVisible();
  await addHistory(phone);
  await showState('Connected', 'gauges');
  await phone.page.getByRole('checkbox', { name: 'Battery' }).click();
  await phone.saveScreenshot('vehicle-strip-picker');
  await phone.pressButton('Back');
  await phone.saveScreenshot('vehicle-strip');

  await setAdapterState(phone, { isPluggedIn: false });
  await showState('Reconnecting, attempt 1 of 3', 'strip-reconnecting');
  await phone.pressButton('Vehicle');
  await phone.saveScreenshot('vehicle-reconnecting');
  await showState('Reconnect', 'disconnected');
  await phone.pressButton('Not now');
  await showState('Forget this adapter', 'remembered');
});

test('gauge strip while recording', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.pressButton('Vehicle');
  await phone.pressButton('Scan for adapters');
  await phone.pressButton('Connect to OBDLink CX');
  await phone.page.getByRole('checkbox', { name: 'Battery' }).click();
  await phone.pressButton('Back');
  await phone.page.getByRole('button', { name: /^Record/ }).click();
  await phone.skipSeconds(120);
  await expect(phone.page.getByLabel(/^Coolant: \d/)).toBeVisible();
  await phone.saveScreenshot('vehicle-strip-recording');

  await showOverlay(phone, 'radar', 0.55);
  await expect(phone.getButton('Play radar')).toBeVisible();
  await phone.saveScreenshot('vehicle-strip-radar');
});
