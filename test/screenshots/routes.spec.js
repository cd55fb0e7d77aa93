import { readIsland } from '../../dev/servers/readIsland.js';
import { test } from '../browser/fixtures.js';
import { planRoute, saveRoute, waitForRoute } from '../browser/planner.js';
import { findIslandPath } from '../fakes/wayGraph.js';

const TRAIL = findIslandPath(readIsland(), 'Kestrel Trailhead', 'Osprey Peak');
const STOPS = [0, 0.35, 0.7, 1].map((fraction) => TRAIL[Math.round((TRAIL.length - 1) * fraction)]);
const GPX_POINTS = TRAIL.map(({ lat, lon }) => `<rtept lat="${lat}" lon="${lon}"/>`);
const GPX_FILE = {
  name: 'osprey.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(`<gpx><rte>${GPX_POINTS.join('')}</rte></gpx>`),
};
const REMOTE_STOP = { lat: 47.795, lon: -123.44 };
const LONG_NAME = 'Osprey Peak from Kestrel Trailhead by the long north-west ridge and back again';

test('planner', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  await phone.pressButton('Plan route');
  await phone.saveScreenshot('planner-empty');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Import GPX');
  await (await fileChooser).setFiles(GPX_FILE);
  await waitForRoute(phone);
  await phone.saveScreenshot('planner-imported');
  await phone.pressButton('Clear route');
  await phone.pressButton('Close planner');
  await planRoute(phone, STOPS);
  await phone.saveScreenshot('planner-route');
  await phone.pressButton('Stop 2');
  await phone.saveScreenshot('planner-stop');
  await phone.pressButton('Done');
  await phone.page.getByText(/crosses slopes/).click();
  await phone.saveScreenshot('planner-slopes');
  await phone.page.getByText(/crosses slopes/).click();
  await phone.page.evaluate(
    (stop) => window.devControls.runtime.planner.addStop(stop),
    REMOTE_STOP,
  );
  await phone.pressButton('Close planner');
  await phone.pressButton('Plan route');
  await waitForRoute(phone);
  await phone.saveScreenshot('planner-unroutable');
  await phone.setControls({ isOffline: true });
  await phone.restartProcess();
  await phone.pressButton('Plan route');
  await phone.saveScreenshot('planner-offline');
  await phone.pressButton('Save route');
  await phone.saveScreenshot('planner-save');
});

test('follow', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await planRoute(phone, STOPS);
  await saveRoute(phone, LONG_NAME);
  await phone.pressButton('Follow');
  await phone.saveScreenshot('follow-direction');
  await phone.pressButton('Start to finish');
  await phone.skipSeconds(600);
  await phone.saveScreenshot('follow-on-route');
  await phone.setControls({ isOffRoute: true });
  await phone.skipSeconds(90);
  await phone.saveScreenshot('follow-off-route');
  await phone.pressButton('Record');
  await phone.skipSeconds(10);
  await phone.saveScreenshot('follow-recording');
  await phone.openTab('Tracks');
  await phone.saveScreenshot('follow-other-tab');
  await phone.openTab('Map');
  await phone.setControls({ isOffRoute: false });
  await phone.skipSeconds(200);
  await phone.pressButton('End following');
  await phone.pressButton('Stop following');
  await phone.saveScreenshot('follow-back-to-start-button');
  await phone.setControls({ isStill: true });
  await phone.pressButton('Back to start');
  await phone.saveScreenshot('follow-back-to-start');
});

test('arrival', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  await planRoute(phone, [TRAIL[0], TRAIL[8]]);
  await saveRoute(phone, 'Creek crossing');
  await phone.pressButton('Follow');
  await phone.pressButton('Start to finish');
  await phone.setControls({ permissionLevel: 'whileInUse', hasWeakSignal: true });
  await phone.skipSeconds(5);
  await phone.saveScreenshot('follow-notes');
  await phone.setControls({ isStill: false, hasWeakSignal: false });
  await phone.skipSeconds(520);
  await phone.saveScreenshot('follow-arrived');
});
