import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CursorMarker } from '../../map/layers/CursorMarker.js';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { selectIsSheetOpen } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes } from '../../ui/theme.js';
import { StopBadge } from '../components/StopBadge.js';
import { PLANNER_SHEET_NAME } from '../openPlanner.js';
import {
  selectCursorPosition,
  selectDraft,
  selectSelectedStopIndex,
  setSelectedStopIndex,
} from '../plannerSlice.js';
import { createPlannerGroup } from './plannerGroup.js';

const StopMarker = memo(function StopMarker({ stop, stopIndex, isSelected }) {
  const { MapMarker } = useRuntime().platform;
  const dispatch = useDispatch();
  return (
    <MapMarker
      position={stop}
      onPress={() => dispatch(setSelectedStopIndex(isSelected ? null : stopIndex))}
    >
      <View accessible role="button" aria-label={`Stop ${stopIndex + 1}`} style={styles.target}>
        <StopBadge stopIndex={stopIndex} isSelected={isSelected} />
      </View>
    </MapMarker>
  );
});

function PlannerCursor() {
  return <CursorMarker position={useSelector(selectCursorPosition)} color={colors.primary} />;
}

function DraftLayer() {
  const { stops, legs } = useSelector(selectDraft);
  const selectedStopIndex = useSelector(selectSelectedStopIndex);
  const group = useMemo(() => createPlannerGroup(legs), [legs]);
  return (
    <>
      <LayerGroup group={group} />
      {stops.map((stop, index) => (
        <StopMarker
          key={index}
          stop={stop}
          stopIndex={index}
          isSelected={index === selectedStopIndex}
        />
      ))}
      <PlannerCursor />
    </>
  );
}

export function PlannerLayer() {
  const isOpen = useSelector((state) => selectIsSheetOpen(state, PLANNER_SHEET_NAME));
  return isOpen ? <DraftLayer /> : null;
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
