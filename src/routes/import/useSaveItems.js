import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { waitForNextTask } from '../../core/waitForNextTask.js';
import { describeRecords } from '../../sync/describeRecords.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { saveImportedItem } from './saveImportedItem.js';

/** Returns text such as "2 tracks, 1 route and 14 waypoints". */
/**
 * Saves lines and waypoints one at a time. `saveStep` is null or an ImportSheet step. After a failed
 * write, `retrySave` resumes at the item that failed; `stopSave` keeps what is already saved.
 */
export function useSaveItems() {
  const { library, navigator } = useRuntime();
  const dispatch = useDispatch();
  const [saveStep, setSaveStep] = useState(null);
  const jobRef = useRef(null);

  function finishJob({ records, isStopped }) {
    setSaveStep(null);
    const lines = records.filter(({ kind }) => kind !== 'waypoint');
    const opensLine = lines.length === 1 && !isStopped;
    if (opensLine) navigator.openScreen('TrackDetail', { recordId: lines[0].id });
    // An opened line is its own confirmation.
    if (records.length > (opensLine ? 1 : 0)) {
      dispatch(showNotice(`Imported ${describeRecords(records)}`));
    }
  }

  async function runJob(job) {
    const { items, records, showsProgress } = job;
    try {
      while (records.length < items.length && !job.isStopped) {
        const percent = Math.round((100 * records.length) / items.length);
        if (showsProgress) setSaveStep({ type: 'saving', percent });
        await waitForNextTask();
        records.push(await saveImportedItem(library, items[records.length]));
      }
      finishJob(job);
    } catch (error) {
      console.warn(`Saving imported item ${records.length} of ${items.length} failed`, error);
      const savedText = records.length > 0 ? `Only ${describeRecords(records)}` : 'Nothing';
      setSaveStep({
        type: 'saveFailed',
        message: `${savedText} could be saved. Free some space on this phone and try again.`,
      });
    }
  }

  return {
    saveStep,
    saveItems(items, { showsProgress }) {
      jobRef.current = { items, showsProgress, records: [], isStopped: false };
      runJob(jobRef.current);
    },
    retrySave: () => runJob(Object.assign(jobRef.current, { showsProgress: true })),
    stopSave() {
      jobRef.current.isStopped = true;
      setSaveStep(null);
    },
  };
}
