import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../core/deviceSlice.js';

/** Returns true while the enclosing screen has the focus and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  return useSelector(selectIsForeground) && isFocused;
}
