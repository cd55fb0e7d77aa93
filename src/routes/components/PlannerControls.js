import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { LayersButton } from '../../map/catalog/LayersButton.js';
import { closeSheet } from '../../map/mapSlice.js';
import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { spacing } from '../../ui/theme.js';
import { PLANNER_SHEET_NAME } from '../openPlanner.js';
import { selectCanUndo, selectDraft, undoEdit } from '../plannerSlice.js';

export function PlannerControls() {
  const { planner, store } = useRuntime();
  const canUndo = useSelector(selectCanUndo);
  const stopCount = useSelector((state) => selectDraft(state).stops.length);
  return (
    <View style={styles.controls}>
      <View style={styles.column}>
        <IconButton
          variant="map"
          icon="close"
          label="Close planner"
          onPress={() => store.dispatch(closeSheet(PLANNER_SHEET_NAME))}
        />
        {stopCount > 0 && (
          <IconButton
            variant="map"
            icon="trash-can-outline"
            label="Clear route"
            onPress={planner.clearRoute}
          />
        )}
      </View>
      <View style={styles.column}>
        <LayersButton />
        <IconButton
          variant="map"
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          onPress={() => store.dispatch(undoEdit())}
        />
        {stopCount > 1 && (
          <IconButton
            variant="map"
            icon="swap-vertical"
            label="Reverse route"
            onPress={planner.reverseRoute}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
});
