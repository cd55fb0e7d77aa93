import { expect, test } from '../browser/fixtures.js';

test('the forecast and the tides keep their time after a restart with no connection', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  const { page } = phone;
  const chip = page.getByRole('button', { name: /^Weather & tides, -?\d+ °C/ });
  const tideCurve = phone.getLabel('Tide curve for today and tomorrow');

  await chip.click();
  await expect(tideCurve).toBeVisible();
  const subtitle = await page.getByText(/^Map centre · updated/).innerText();
  const [updateTime] = /\d+:\d\d [AP]M/.exec(subtitle);

  await phone.setControls({ isOffline: true });
  await phone.skipSeconds(180);
  await phone.restartProcess();
  await chip.click();

  await expect(page.getByLabel(/^Now -?\d+ °C/)).toBeVisible();
  await expect(tideCurve).toBeVisible();
  const offlineLines = page.getByText(/^Offline — last updated at /);
  await expect(offlineLines).toHaveCount(2);
  await expect(offlineLines.first()).toContainText(updateTime);
});
