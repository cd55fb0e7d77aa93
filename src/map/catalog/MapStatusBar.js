import { StatusBar } from 'expo-status-bar';
import { useDrawnBaseMap } from './useDrawnBaseMap.js';

export function MapStatusBar() {
  return <StatusBar style={useDrawnBaseMap().isDark ? 'light' : 'dark'} />;
}
