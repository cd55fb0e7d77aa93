import { expect, test } from '../browser/fixtures.js';

/** Returns `{ name, opacity }` for each raster layer that has loaded imagery, lowest first. */
function listRenderedRasters({ page }) {
  return page.evaluate(() => {
    const { map } = document.querySelector('.maplibregl-map');
    const hasImagery = (sourceId) => map.style.tileManagers[sourceId].getRenderableIds().length > 0;
    const opacityByName = new Map(
      map
        .getStyle()
        .layers.filter(({ type, source }) => type === 'raster' && hasImagery(source))
        .map(({ id, paint }) => [/^[a-z]+/.exec(id)[0], paint['raster-opacity']]),
    );
    return [...opacityByName].map(([name, opacity]) => ({ name, opacity }));
  });
}

async function setSlider(phone, label, fraction) {
  const slider = phone.getLabel(label);
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

const createStack = (slopeOpacity) => [
  { name: 'satellite', opacity: 1 },
  { name: 'slope', opacity: slopeOpacity },
  { name: 'streams', opacity: 1 },
];

test('check 4: satellite, slope at 50% and streams render and survive a restart', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  const { page } = phone;
  await phone.pressButton('Layers');
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await page.getByRole('switch', { name: 'Slope angle' }).click();
  await page.getByRole('switch', { name: 'Streams and rivers' }).click();

  await setSlider(phone, 'Slope angle opacity', 0.99);
  await expect.poll(() => listRenderedRasters(phone)).toEqual(createStack(1));
  await setSlider(phone, 'Slope angle opacity', 0.5);
  await expect.poll(() => listRenderedRasters(phone)).toEqual(createStack(0.5));

  await phone.restartProcess();

  await expect(phone.getText('Slope · for planning only')).toBeVisible();
  await expect.poll(() => listRenderedRasters(phone)).toEqual(createStack(0.5));
  await phone.pressButton('Layers');
  await expect(page.getByRole('radio', { name: 'Satellite' })).toBeChecked();
  await expect(phone.getLabel('Slope angle opacity')).toHaveAttribute('aria-valuenow', '50');
});
