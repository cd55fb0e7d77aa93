import { createRuntime } from '../../src/app/createRuntime.js';
import { createTileSources } from '../../dev/tileSources.js';
import { island } from '../../dev/island.js';
import { createFakeClock, createFakePlatform } from '../fakes/fakePlatform.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { createMemoryBackend } from '../fakes/fakeStorage.js';
import { FAKE_COMPONENTS } from '../fakes/fakeComponents.js';
import { RequestError } from '../../src/core/requestHttp.js';
import { START_MS } from './fixtures.js';

const TILE_SERVER_URL = 'test://tiles';

async function rejectRequest(url) {
  throw new RequestError('network', `${url} is unreachable`);
}

/**
 * Starts the real runtime on fakes, as a guest, with no network access. To simulate a new process,
 * pass the previous runtime's `backend` and `platform.clock`.
 */
export async function createTestRuntime({
  backend = createMemoryBackend(),
  clock = createFakeClock(() => START_MS),
  firebase = null,
  requestHttp = rejectRequest,
  features,
  services,
  ...platformOptions
} = {}) {
  const platform = {
    ...createFakePlatform({ backend, clock, ...platformOptions }),
    ...FAKE_COMPONENTS,
  };
  const runtime = createRuntime({
    features,
    platform,
    firebase,
    requestHttp,
    tileSources: createTileSources(TILE_SERVER_URL),
    services: {
      ...createFakeServices({ island, platform, tileServerUrl: TILE_SERVER_URL }),
      ...services,
    },
  });
  platform.location.registerTask(runtime.location);
  await runtime.ready;
  return Object.assign(runtime, { backend });
}
