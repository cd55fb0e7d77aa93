import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';
import { describeImportError } from './describeImportError.js';
import { readGpxDocument } from './readGpxDocument.js';

// A smaller file is read before a sheet could finish opening.
const MIN_PROGRESS_SIZE_BYTES = 512 * 1024;

/**
 * Picks and reads a GPX file. `step` is null or `{ type, fileName, ... }`, with the type 'reading'
 * (and `percent`) or 'failed' (and `message`). After a successful read it becomes whatever
 * `getNextStep({ lines, waypoints })` returns.
 */
export function useGpxDocument(getNextStep) {
  const { documentPicker } = useRuntime().platform;
  const [step, setStep] = useState(null);
  const abortControllerRef = useRef(null);
  const isPickingRef = useRef(false);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function closeImport() {
    abortControllerRef.current?.abort();
    setStep(null);
  }

  async function readDocument(document) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    let shownPercent = null;

    function showProgress(fraction) {
      const percent = Math.round(fraction * 100);
      if (document.sizeBytes < MIN_PROGRESS_SIZE_BYTES || percent === shownPercent) return;
      shownPercent = percent;
      setStep({ type: 'reading', fileName: document.name, percent });
    }

    try {
      showProgress(0);
      return await readGpxDocument(document, { signal, onProgress: showProgress });
    } finally {
      document.release();
    }
  }

  // The native picker rejects a second request while it is open.
  async function pickDocument() {
    if (isPickingRef.current) return null;
    isPickingRef.current = true;
    return documentPicker.pickDocument().finally(() => {
      isPickingRef.current = false;
    });
  }

  async function startImport() {
    let document;
    try {
      document = await pickDocument();
      const contents = document && (await readDocument(document));
      if (!contents) return;
      const nextStep = getNextStep(contents);
      setStep(nextStep && { ...nextStep, fileName: document.name });
    } catch (error) {
      console.warn('GPX import failed', error);
      setStep({ type: 'failed', fileName: document?.name, message: describeImportError(error) });
    }
  }

  return { step, startImport, closeImport };
}
