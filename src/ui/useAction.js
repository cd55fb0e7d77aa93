import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorNotice } from '../core/noticeSlice.js';

/**
 * Wraps an async `action` for a button and returns `[runAction, isRunning]`. A rejection shows
 * `failureMessage`, which is a string or a function of the error.
 */
export function useAction(action, failureMessage) {
  const dispatch = useDispatch();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      console.warn('User action failed', error);
      dispatch(
        showErrorNotice(
          typeof failureMessage === 'function' ? failureMessage(error) : failureMessage,
        ),
      );
    } finally {
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
