import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import { Sheet } from '../../ui/Sheet.js';
import { useBackHandler } from '../../ui/useBackHandler.js';

/** Receives the distance from the status bar to the resting sheet, or null when it closes. */
export const SheetTopContext = createContext(null);

/**
 * A Sheet over a map, whose camera and controls move with it. `onClose` enables dragging down;
 * Android's back button calls `onBack`, which defaults to `onClose`.
 */
export function MapSheet({ maxHeightRatio = 0.68, onClose, onBack = onClose, ...props }) {
  const setSheetTop = useContext(SheetTopContext);
  useBackHandler(useIsFocused() ? onBack : null);
  useEffect(() => () => setSheetTop(null), [setSheetTop]);
  return (
    <Sheet
      maxHeightRatio={maxHeightRatio}
      onClose={onClose}
      onAnimate={(fromIndex, toIndex, fromPosition, toPosition) => setSheetTop(toPosition)}
      onChange={(index, position) => setSheetTop(position)}
      {...props}
    />
  );
}
