import { Screen } from '../ui/Screen.js';

export function CommunityScreen() {
  return <Screen title="Community" isTabRoot />;
}
