import { StatusBar } from 'expo-status-bar';

export function MapStatusBar() {
  return <StatusBar style="dark" />;
}
