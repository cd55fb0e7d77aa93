import { Screen } from '../ui/Screen.js';
import { Slot } from '../ui/Slot.js';

export function TracksScreen() {
  return <Screen title="Tracks" isTabRoot headerAction={<Slot name="tracksHeaderActions" />} />;
}
