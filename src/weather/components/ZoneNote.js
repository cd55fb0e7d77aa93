import { IconLabel } from '../../ui/IconLabel.js';
import { getForeignZoneName } from '../zonedTime.js';

/** Names `timeZone` when its clocks differ from the phone's between `startMs` and `endMs`. */
export function ZoneNote({ timeZone, startMs, endMs }) {
  const zoneName = getForeignZoneName([startMs, endMs], timeZone);
  return zoneName && <IconLabel icon="earth" label={`Times are local (${zoneName})`} />;
}
