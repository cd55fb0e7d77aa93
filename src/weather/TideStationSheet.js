import { MapSheet } from '../map/components/MapSheet.js';
import { SheetHeader } from '../ui/Sheet.js';
import { SLIDER_SHEET_PROPS } from '../ui/Slider.js';
import { StationTides } from './components/StationTides.js';

export function TideStationSheet({ station, onClose }) {
  return (
    <MapSheet {...SLIDER_SHEET_PROPS} onClose={onClose}>
      <SheetHeader title={station.name} onAction={onClose} />
      <StationTides station={station} />
    </MapSheet>
  );
}
