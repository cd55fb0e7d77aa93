import { useSelector } from 'react-redux';
import { ListCard } from '../../ui/Card.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { SheetHeader } from '../../ui/Sheet.js';
import { SLIDER_SHEET_PROPS } from '../../ui/Slider.js';
import { MapSheet } from '../components/MapSheet.js';
import { BaseMapPicker } from './BaseMapPicker.js';
import { selectOverlayOpacity } from './layersSlice.js';
import { OverlayRow } from './OverlayRow.js';
import { useOverlays } from './useOverlays.js';

export function LayersSheet({ onClose }) {
  const overlays = useOverlays();
  const activeCount = useSelector(
    (state) => overlays.filter(({ id }) => selectOverlayOpacity(state, id) !== null).length,
  );
  return (
    <MapSheet {...SLIDER_SHEET_PROPS} maxHeightRatio={0.62} onClose={onClose}>
      <SheetHeader title="Layers" onAction={onClose} />
      <BaseMapPicker />
      <SectionHeader title="Overlays" detail={activeCount > 0 && `${activeCount} on`} />
      <ListCard>
        {overlays.map((overlay) => (
          <OverlayRow key={overlay.id} overlay={overlay} />
        ))}
      </ListCard>
    </MapSheet>
  );
}
