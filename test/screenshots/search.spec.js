import { expect, test } from '../browser/fixtures.js';

const LONG_NAME = 'The spring below the second switchback where we filled the bottles last October';

test('search and waypoints', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  const typeQuery = (text) => phone.getLabel('Place, track or coordinates').fill(text);
  await expect(phone.getLabel('Your position')).toBeVisible();
  await phone.saveScreenshot('search-bar');
  await phone.page.mouse.click(120, 330, { delay: 900 });
  await expect(phone.getText('Elevation')).toBeVisible();
  await phone.saveScreenshot('waypoint-new');
  await phone.getLabel('Name').fill(LONG_NAME);
  await phone.getLabel('Note').fill('Runs all year. Flat ground for two tents behind the boulder.');
  await phone.pressButton('Close');
  await phone.saveScreenshot('waypoint-discard');
  await phone.pressButton('Keep editing');
  await phone.pressButton('Save');
  await phone.saveScreenshot('waypoint-on-map');
  await phone.getText('Waypoint saved').waitFor({ state: 'hidden' });

  await phone.pressButton('Search places');
  await phone.saveScreenshot('search-empty');
  await typeQuery('er');
  await expect(phone.getText('Places')).toBeVisible();
  await phone.saveScreenshot('search-results');
  await typeQuery('osprey');
  await phone.getText('Osprey Peak').click();
  await expect(phone.getText('Elevation')).toBeVisible();
  await phone.saveScreenshot('search-place');
  await phone.pressButton('Close');
  await phone.pressButton('Search places');
  await phone.saveScreenshot('search-recent');
  await typeQuery('zzz');
  await phone.saveScreenshot('search-no-match');
  await phone.setControls({ isOffline: true });
  await typeQuery('47 46.2 N 123 25.1 W');
  await phone.saveScreenshot('search-offline');
  await typeQuery('spring');
  await phone.getText(LONG_NAME).click();
  await phone.saveScreenshot('waypoint-saved');
});
