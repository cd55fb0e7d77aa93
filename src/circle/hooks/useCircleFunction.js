import { callFunction } from '../../core/firebase.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { describeCircleError } from '../circleMessages.js';

/** Returns `[runFunction(data), isRunning]`. `onSuccess` receives the result; a failure shows a notice. */
export function useCircleFunction(functionName, onSuccess) {
  const { firebase } = useRuntime();
  return useAction(async (data) => {
    const result = await callFunction(firebase, functionName, data);
    onSuccess(result);
  }, describeCircleError);
}
