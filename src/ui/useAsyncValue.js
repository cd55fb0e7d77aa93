import { useEffect, useState } from 'react';

/**
 * Runs `loadValue(signal)`, which must be memoized, and returns
 * `{ value, error, isLoading, retryLoad }`. The result of a superseded call is never returned.
 */
export function useAsyncValue(loadValue) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const storeResult = (fields) => {
      if (!controller.signal.aborted) setResult({ loadValue, attemptIndex, ...fields });
    };
    loadValue(controller.signal).then(
      (value) => storeResult({ value }),
      (error) => storeResult({ error }),
    );
    return () => controller.abort();
  }, [loadValue, attemptIndex]);

  const isCurrent = result?.loadValue === loadValue && result.attemptIndex === attemptIndex;
  const { value, error } = isCurrent ? result : {};
  return {
    value,
    error,
    isLoading: !isCurrent,
    retryLoad: () => setAttemptIndex(attemptIndex + 1),
  };
}
