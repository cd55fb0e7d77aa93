import { useEffect, useRef } from 'react';
import { formatCount } from '../../ui/formatUnits.js';
import { ImportSheet } from './components/ImportSheet.js';
import { LineList } from './components/LineList.js';
import { useGpxDocument } from './useGpxDocument.js';

function describeMissingLine(waypointCount) {
  return waypointCount === 0
    ? 'This file contains no line.'
    : `This file contains no line, only ${formatCount(waypointCount, 'waypoint')}. Import waypoints from the Tracks tab.`;
}

/**
 * Lets the user pick a GPX file and one of its lines, which goes to `onLineChosen({ name, points })`.
 * Nothing is stored. The caller renders `importSheet`.
 */
export function useGpxImport({ onLineChosen }) {
  // A read outlasts the render that started it.
  const onLineChosenRef = useRef(onLineChosen);
  useEffect(() => {
    onLineChosenRef.current = onLineChosen;
  });

  const { step, startImport, closeImport } = useGpxDocument(({ lines, waypoints }) => {
    if (lines.length > 1) return { type: 'choosing', title: 'Choose a line', lines };
    if (lines.length === 0) {
      return { type: 'failed', message: describeMissingLine(waypoints.length) };
    }
    onLineChosenRef.current({ name: lines[0].name, points: lines[0].points });
    return null;
  });

  function chooseLine({ name, points }) {
    closeImport();
    onLineChosen({ name, points });
  }

  const importSheet = step && (
    <ImportSheet step={step} onRetry={startImport} onClose={closeImport}>
      <LineList lines={step.lines} onLinePress={chooseLine} />
    </ImportSheet>
  );
  return { startImport, importSheet };
}
