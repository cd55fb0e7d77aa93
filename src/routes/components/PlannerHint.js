import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../map/location/locationSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';

/** The planner's content until the draft has two stops. */
export function PlannerHint({ hasStart }) {
  const { planner, store } = useRuntime();
  const hasPosition = useSelector((state) => selectPosition(state) !== null);
  return (
    <Row gap={spacing.md}>
      <Icon name="gesture-tap" size={32} color={colors.primaryText} />
      <View style={layoutStyles.fill}>
        <AppText variant="rowTitle">{hasStart ? 'Add the next stop' : 'Plan a route'}</AppText>
        <AppText variant="secondary">
          {hasStart ? 'Tap a stop to move or delete it.' : 'Tap the map to set a start.'}
        </AppText>
      </View>
      {!hasStart && hasPosition && (
        <Button
          variant="secondary"
          isCompact
          label="Start here"
          aria-label="Start at my location"
          onPress={() => planner.addStop(selectPosition(store.getState()))}
        />
      )}
    </Row>
  );
}
