import { test } from '../browser/fixtures.js';
import { TRIPS } from '../browser/trips.js';

for (const [title, takeTrip] of Object.entries(TRIPS)) {
  test(title, ({ launchPhone }) => takeTrip(launchPhone, async () => {}));
}
