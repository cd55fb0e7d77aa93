import { expect, test } from '../browser/fixtures.js';

const setAdapterState = (page, changes) =>
  page.evaluate((value) => window.devControls.runtime.platform.bluetooth.setState(value), changes);

test('check 11: rpm follows the engine, and an unplugged adapter ends as "Disconnected"', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  const { page } = phone;
  await phone.pressButton('Vehicle');
  await phone.pressButton('Scan for adapters');
  await phone.pressButton('Connect to OBDLink CX');
  await expect(phone.getText('Connected')).toBeVisible();

  // Rendered values are counted against requests, because wall time varies between machines. The
  // controller's tests assert the rate itself on a simulated clock.
  const rpmGauge = page
    .getByLabel(/^RPM: /)
    .filter({ visible: true })
    .last();
  const { renderedCount, requestCount } = await rpmGauge.evaluate(
    (gauge) =>
      new Promise((resolve) => {
        const { bluetooth } = window.devControls.runtime.platform;
        const counts = { renderedCount: 0, requestCount: 0 };
        new MutationObserver(() => (counts.renderedCount += 1)).observe(gauge, {
          attributeFilter: ['aria-label'],
        });
        bluetooth.setState({
          responseDelayMs: 400,
          overrideReply(command) {
            counts.requestCount += 1;
            if (counts.requestCount === 10) resolve({ ...counts });
            return command === '010C' ? `410C${30 + counts.requestCount}00\r>` : undefined;
          },
        });
      }),
  );
  const adapterTimeS = requestCount * 0.4;
  expect(renderedCount / adapterTimeS).toBeGreaterThanOrEqual(1);

  await setAdapterState(page, { isPluggedIn: false });

  await expect(phone.getText('Reconnecting, attempt 3 of 3')).toBeVisible();
  await expect(phone.getText('Disconnected')).toBeVisible();
  await expect(page.getByLabel(/^RPM: /)).toHaveCount(0);
});
