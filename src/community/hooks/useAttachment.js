import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectOnlineUserId } from '../../account/accountSlice.js';
import { useAsyncValue } from '../../ui/useAsyncValue.js';

/** `useAsyncValue` for a download, which repeats a failed load when the connection returns. */
export function useAttachment(loadValue) {
  const result = useAsyncValue(loadValue);
  const canRequest = useSelector(selectOnlineUserId) !== null;
  const retryFailedLoad = useEffectEvent(() => result.error && result.retryLoad());
  useEffect(() => {
    if (canRequest) retryFailedLoad();
  }, [canRequest]);
  return result;
}
