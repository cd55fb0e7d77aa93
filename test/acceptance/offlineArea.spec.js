import { expect, test } from '../browser/fixtures.js';

const TILE_URL_PATTERN = /^http.*\/(glyphs\/.*\.pbf|\d+\/\d+\/\d+)$/;

const OUTAGES = {
  'the phone is offline': (phone) => phone.setControls({ isOffline: true }),
  // An aborted request logs a console error, so this case also fails if the app requests a tile.
  'the phone is online but the tile server is unreachable': (phone) =>
    phone.page.route(TILE_URL_PATTERN, (route) => route.abort()),
};

/** Returns the source names that have loaded tiles, the drawn labels, and a loaded glyph count. */
function readRenderedMap({ page }) {
  return page.evaluate(() => {
    const { map } = document.querySelector('.maplibregl-map');
    const { tileManagers, glyphManager } = map.style;
    const boldFont = glyphManager.entries['Noto Sans Bold'];
    return {
      sourceNames: Object.keys(tileManagers)
        .filter((sourceId) => tileManagers[sourceId].getRenderableIds().length > 0)
        .map((sourceId) => /^[a-z]+/.exec(sourceId)[0]),
      labels: map
        .queryRenderedFeatures()
        .filter(({ layer }) => layer.type === 'symbol')
        .map(({ properties }) => properties.name),
      glyphCount: Object.keys(boldFont?.glyphs ?? {}).length,
    };
  });
}

async function downloadArea(phone) {
  const { page } = phone;
  await phone.openTab('Settings');
  await page.getByRole('button', { name: /^Offline areas/ }).click();
  await phone.pressButton('Download an area');
  await phone.pressButton('Use this area');
  await page.getByRole('checkbox', { name: 'Outdoor' }).click();
  await page.getByRole('radio', { name: 'Standard' }).click();
  await phone.pressButton('Download');
  await expect(page.getByText(/^Ready · /)).toBeVisible({ timeout: 120_000 });
}

for (const [description, startOutage] of Object.entries(OUTAGES)) {
  test(`an area supplies base map, labels, slope and elevation when ${description}`, async ({
    launchPhone,
  }) => {
    const phone = await launchPhone({ controls: { isStill: true } });
    const { page } = phone;
    const pollMap = (field) => expect.poll(async () => (await readRenderedMap(phone))[field]);
    await expect(phone.getLabel('Your position')).toBeVisible();
    await phone.waitForMaps();
    await downloadArea(phone);

    await startOutage(phone);
    await phone.restartProcess();

    await expect(phone.getLabel('Your position')).toBeVisible();
    await pollMap('sourceNames').toContain('topo');
    await phone.pressButton('Layers');
    await page.getByRole('radio', { name: 'Outdoor' }).click();
    await page.getByRole('switch', { name: 'Slope angle' }).click();
    await phone.pressButton('Done');
    await pollMap('sourceNames').toContain('slope');
    await pollMap('labels').toContain('Trapper Lake');
    // MapLibre draws a few glyphs locally when a range fails; a loaded range has about 190.
    await pollMap('glyphCount').toBeGreaterThan(150);
    await expect(phone.getText('No slope data in hatched areas')).toBeHidden();

    await phone.waitForMaps();
    await page.locator('.maplibregl-canvas').click({ position: { x: 120, y: 420 }, delay: 1500 });
    await expect(page.getByLabel(/^Elevation: [\d,]+ m$/)).toBeVisible();
    await expect(page.getByLabel(/^Slope: \d+°$/)).toBeVisible();
  });
}
