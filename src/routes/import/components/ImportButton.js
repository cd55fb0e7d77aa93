import { Button } from '../../../ui/Button.js';
import { useGpxDocument } from '../useGpxDocument.js';
import { useSaveItems } from '../useSaveItems.js';
import { ImportSheet } from './ImportSheet.js';
import { ItemChooser } from './ItemChooser.js';

// A shorter line is saved before a sheet could finish opening.
const MIN_PROGRESS_POINT_COUNT = 5000;

/** Imports a GPX file into the library. A file with just one line needs no choice. */
export function ImportButton() {
  const { saveStep, saveItems, retrySave, stopSave } = useSaveItems();
  const { step, startImport, closeImport } = useGpxDocument(({ lines, waypoints }) => {
    if (lines.length > 1 || waypoints.length > 0) {
      return { type: 'choosing', title: 'Choose what to import', lines, waypoints };
    }
    if (lines.length === 0) {
      return { type: 'failed', message: 'This file contains no line and no waypoint.' };
    }
    saveItems(lines, { showsProgress: lines[0].points.length >= MIN_PROGRESS_POINT_COUNT });
    return null;
  });

  function saveChosenItems(items) {
    closeImport();
    saveItems(items, { showsProgress: true });
  }

  const sheetProps = saveStep
    ? { step: saveStep, onRetry: retrySave, onClose: stopSave }
    : { step, onRetry: startImport, onClose: closeImport };
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="tray-arrow-down"
        label="Import"
        onPress={startImport}
      />
      {sheetProps.step && (
        <ImportSheet {...sheetProps}>
          <ItemChooser
            lines={step?.lines}
            waypoints={step?.waypoints}
            onConfirm={saveChosenItems}
          />
        </ImportSheet>
      )}
    </>
  );
}
