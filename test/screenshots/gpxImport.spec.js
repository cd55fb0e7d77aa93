import { expect, test } from '../browser/fixtures.js';

function createTrack(name, pointCount, hasTimes) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / pointCount;
    const lon = -123.416 + 0.004 * Math.sin(fraction * (name.length % 9) + fraction * 4);
    const time = new Date(Date.UTC(2027, 0, 2, 17) + fraction * 3_600_000).toISOString();
    return `<trkpt lat="${47.75 + 0.02 * fraction}" lon="${lon}"><ele>${900 + 300 * fraction}</ele>${hasTimes ? `<time>${time}</time>` : ''}</trkpt>`;
  });
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

const WAYPOINTS = ['Trailhead', 'Spring', 'Juniper Camp', 'Ford']
  .map((name, index) => `<wpt lat="47.7${index}" lon="-123.41"><name>${name}</name></wpt>`)
  .join('');
const LONG_NAME = 'Day two: over the saddle, down to the lake and back by the old forest road';

async function importFile(phone, buttonName, name, content) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('GPX import', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.openTab('Tracks');

  await importFile(phone, 'Import', 'holiday.gpx', '<gpx><trk><trkseg>');
  await phone.saveScreenshot('import-failed');
  await importFile(phone, 'Choose another file', 'camps.gpx', `<gpx>${WAYPOINTS}</gpx>`);
  await phone.saveScreenshot('import-waypoints');
  await phone.pressButton('Cancel');

  const tracks = [
    createTrack('Day one', 300_000, true),
    createTrack(LONG_NAME, 200, true),
    createTrack('Planned way out', 200, false),
  ];
  await importFile(
    phone,
    'Import',
    'Alder Island.GPX',
    `<gpx>${WAYPOINTS}${tracks.join('')}</gpx>`,
  );
  await phone.saveScreenshot('import-reading');
  await phone.page.getByRole('checkbox', { name: /Day one/ }).click();
  await phone.saveScreenshot('import-choosing');
  await phone.pressButton('Import 6 items');
  await expect(phone.getText('Imported 1 track, 1 route and 4 waypoints')).toBeVisible();
  await phone.saveScreenshot('import-done');

  await phone.page.getByRole('alert').click();
  await importFile(phone, 'Import', 'ridge.gpx', `<gpx>${createTrack('Ridge', 200, true)}</gpx>`);
  await expect(phone.getButton('Follow')).toBeVisible();
  await phone.saveScreenshot('import-opened');
});
