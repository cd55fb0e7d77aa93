import { Screen } from '../ui/Screen.js';

export function CircleScreen() {
  return <Screen title="Circle" isTabRoot />;
}
