import { useNearestStation } from '../hooks/useNearestStation.js';
import { useTideStations } from '../hooks/useTideStations.js';
import { OverlayStatus } from './OverlayStatus.js';

export function TideStationBanner() {
  const data = useTideStations();
  return !data.value && <OverlayStatus isFloating data={data} subject="tide stations" />;
}

export function TideStationDetails() {
  const { data, station } = useNearestStation();
  const hint = station ? null : 'No tide station near the map centre';
  return <OverlayStatus data={data} subject="tide stations" hint={hint} />;
}
