import { useSelector } from 'react-redux';
import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectIsGuiding, selectIsMuted, setIsMuted } from '../followSlice.js';

export function MuteButton() {
  const { store, platform } = useRuntime();
  const isGuiding = useSelector(selectIsGuiding);
  const isMuted = useSelector(selectIsMuted);
  if (!isGuiding) return null;

  function toggleSpeech() {
    store.dispatch(setIsMuted(!isMuted));
    platform.alerts.stopSpeech().catch(console.warn);
  }

  return (
    <IconButton
      variant="map"
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={isMuted ? 'Unmute spoken warnings' : 'Mute spoken warnings'}
      onPress={toggleSpeech}
    />
  );
}
