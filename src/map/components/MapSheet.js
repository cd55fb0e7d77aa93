import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { Sheet } from '../../ui/Sheet.js';
import { useBackHandler } from '../../ui/useBackHandler.js';

/** The value of the sheet's top edge while no sheet is open: below any screen. */
export const NO_SHEET_TOP = 10_000;

/** Holds the shared value in which a sheet reports its distance from the top of the screen. */
export const SheetTopContext = createContext(null);

/**
 * A Sheet over a map, whose camera and controls move with it. `onClose` enables dragging down;
 * Android's back button calls `onBack`, which defaults to `onClose`.
 */
export function MapSheet({ maxHeightRatio = 0.68, onClose, onBack = onClose, ...props }) {
  const sheetTop = useContext(SheetTopContext);
  const isFocused = useIsFocused();
  // A hidden screen has no size for the sheet to measure.
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  useBackHandler(isFocused ? onBack : null);
  useEffect(() => () => sheetTop.set(NO_SHEET_TOP), [sheetTop]);
  if (!wasFocused) return null;
  return (
    <Sheet
      maxHeightRatio={maxHeightRatio}
      animatedPosition={sheetTop}
      onClose={onClose}
      {...props}
    />
  );
}
