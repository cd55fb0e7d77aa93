import { useSelector } from 'react-redux';
import { selectCircle, selectShowsAvatars } from '../circleSlice.js';
import { selectIsCircleDisabled } from '../members.js';
import { MemberMarkers } from './MemberMarkers.js';

const selectIsLayerVisible = (state) =>
  selectCircle(state) !== null && selectShowsAvatars(state) && !selectIsCircleDisabled(state);

export function CircleLayer() {
  return useSelector(selectIsLayerVisible) ? <MemberMarkers /> : null;
}
