import pLimit from 'p-limit';
import { selectIsForeground, selectIsOnline } from '../../core/deviceSlice.js';
import { showErrorNotice, showNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { DownloadError } from '../downloadFailures.js';
import { planDownload } from '../downloadPlan.js';
import { GLYPHS_DIRECTORY } from '../offlinePaths.js';
import {
  addArea,
  removeArea,
  selectArea,
  selectAreas,
  selectUnreadableAreaIds,
  setStoredAreas,
  updateArea,
} from '../offlineSlice.js';
import { deleteAreaFiles, readAreaRecords, writeAreaRecord } from './areaRecords.js';
import { countAreaTiles, downloadArea, INITIAL_PROGRESS } from './downloadArea.js';

const wasInterrupted = ({ state, failure }) => state === 'downloading' || failure === 'network';

/** Downloads queued areas one at a time, oldest first, while the phone is online. */
function createDownloadQueue(runtime) {
  const { dispatch, getState } = runtime.store;
  const { files } = runtime.platform;
  let activeDownload = null;

  async function saveChanges(id, changes) {
    const area = selectArea(getState(), id);
    if (!area) return;
    await writeAreaRecord(files, { ...area, ...changes });
    dispatch(updateArea({ id, ...changes }));
  }

  async function recordFailure({ id, name }, error) {
    console.warn(`Downloading area ${id} failed`, error);
    // fetchResource wraps every request error, so any other error comes from the file system.
    const failure = error instanceof DownloadError ? error.reason : 'storage';
    dispatch(updateArea({ id, state: 'failed', failure }));
    dispatch(showErrorNotice(`“${name}” could not be downloaded.`));
    // On a full disk this write fails too; the next launch then retries the download.
    await saveChanges(id, {}).catch(console.warn);
  }

  async function runDownload(area, signal) {
    const { id, name } = area;
    dispatch(updateArea({ id, state: 'downloading' }));
    try {
      await downloadArea(runtime, area, {
        signal,
        onProgress: (fields) => saveChanges(id, fields),
      });
      await saveChanges(id, { state: 'ready' });
      dispatch(showNotice(`“${name}” is ready to use offline.`));
    } catch (error) {
      if (signal.aborted) dispatch(updateArea({ id, state: 'queued' }));
      else await recordFailure(area, error);
    }
  }

  function startNextDownload() {
    const area = selectAreas(getState()).find(({ state }) => state === 'queued');
    if (activeDownload || !area || !selectIsOnline(getState())) return;
    const controller = new AbortController();
    activeDownload = { areaId: area.id, controller };
    activeDownload.completion = runDownload(area, controller.signal).then(() => {
      activeDownload = null;
      startNextDownload();
    });
  }

  /** Resolves when the active download has stopped writing. Its area returns to the queue. */
  async function stopDownload() {
    activeDownload?.controller.abort();
    await activeDownload?.completion;
  }

  return { startNextDownload, stopDownload, getActiveAreaId: () => activeDownload?.areaId };
}

/** Creates, downloads and deletes offline areas. */
export function createOfflineAreas(runtime) {
  const { store, tileSources } = runtime;
  const { files, clock, createId } = runtime.platform;
  const { dispatch, getState } = store;
  const queue = createDownloadQueue(runtime);
  // One change at a time: deleting the last area removes the glyphs that a new area downloads.
  const enqueueChange = pLimit(1);

  function queueArea({ id, failure }) {
    const progress = failure === 'noData' ? INITIAL_PROGRESS : {};
    dispatch(updateArea({ id, ...progress, state: 'queued', failure: null }));
  }

  // The system can start the process with no UI to deliver a location; that starts no download.
  function resumeDownloads() {
    if (!selectIsForeground(getState())) return;
    selectAreas(getState())
      .filter((area) => area.id !== queue.getActiveAreaId() && wasInterrupted(area))
      .forEach(queueArea);
    queue.startNextDownload();
  }

  async function createArea({ name, bbox, layers, detail }) {
    const freeBytes = await files.getFreeBytes();
    const { refusal, ...plan } = planDownload({ bbox, layers, detail }, { tileSources, freeBytes });
    if (refusal) {
      throw new DownloadError(refusal, `Area of estimatedBytes ${plan.estimatedBytes}: ${refusal}`);
    }
    const area = {
      id: createId(),
      name,
      bbox,
      layers,
      detail,
      ...plan,
      ...INITIAL_PROGRESS,
      tileCount: countAreaTiles(plan.levels),
      state: 'queued',
      failure: null,
      createdAt: clock.now(),
    };
    await writeAreaRecord(files, area);
    dispatch(addArea(area));
    queue.startNextDownload();
    return area;
  }

  async function deleteArea(areaId) {
    dispatch(removeArea(areaId));
    if (queue.getActiveAreaId() === areaId) await queue.stopDownload();
    await deleteAreaFiles(files, areaId);
    const remainingCount =
      selectAreas(getState()).length + selectUnreadableAreaIds(getState()).length;
    if (remainingCount === 0) await files.deleteDirectory(GLYPHS_DIRECTORY);
  }

  return {
    async start() {
      const { orphanAreaIds, ...storedAreas } = await readAreaRecords(files);
      dispatch(setStoredAreas(storedAreas));
      for (const areaId of orphanAreaIds) enqueueChange(deleteArea, areaId).catch(console.warn);
      observeStore(store, selectIsOnline, (isOnline) =>
        isOnline ? resumeDownloads() : queue.stopDownload(),
      );
      observeStore(store, selectIsForeground, resumeDownloads);
      resumeDownloads();
    },

    /** Queues `{ name, bbox, layers, detail }`. Rejects with a DownloadError when it is refused. */
    createArea: (fields) => enqueueChange(createArea, fields),

    /** Cancels the area's download, if there is one, and deletes its files. */
    deleteArea: (areaId) => enqueueChange(deleteArea, areaId),

    retryArea(areaId) {
      queueArea(selectArea(getState(), areaId));
      queue.startNextDownload();
    },
  };
}
