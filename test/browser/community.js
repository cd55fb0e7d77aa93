import { readIsland } from '../../dev/servers/readIsland.js';
import { findIslandPath } from '../fakes/wayGraph.js';

export const getSeedPhotoPath = (name) => `dev/seed/photos/${name}.jpg`;

/** Returns the feed card of the post titled `title`. */
export const getPostCard = ({ page }, title) =>
  page.getByRole('button', { name: `${title}. ` }).filter({ visible: true });

/** `files` is what Playwright's `setFiles` accepts. */
export async function addPhotos(phone, files) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Add photos');
  await (await fileChooser).setFiles(files);
}

export async function pressLocationMap(phone) {
  await phone.waitForMaps();
  await phone.page.getByTestId('map-canvas').filter({ visible: true }).last().click();
}

export async function reportOpenPost(phone, reasonLabel) {
  await phone.pressButton('Report');
  await phone.page.getByRole('radio', { name: reasonLabel }).click();
  await phone.pressButton('Send report');
}

/** Stores a track from Kestrel Trailhead to Osprey Peak and opens its Track detail. */
export async function openSampleTrack(phone, name) {
  const points = findIslandPath(readIsland(), 'Kestrel Trailhead', 'Osprey Peak').map(
    (point, index) => ({ ...point, t: Date.now() + index * 30_000 }),
  );
  const fields = { kind: 'track', name, activity: 'hike', durationS: 7000, movingS: 7000 };
  await phone.page.evaluate(
    async (track) => {
      const { library, navigator } = window.devControls.runtime;
      const record = await library.createRecord(track.fields, track.points);
      navigator.openScreen('TrackDetail', { recordId: record.id });
    },
    { fields, points },
  );
}
