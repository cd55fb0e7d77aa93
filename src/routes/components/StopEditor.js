import { View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { spacing } from '../../ui/theme.js';
import { ModeControl } from './ModeControl.js';
import { StopBadge } from './StopBadge.js';

/** The planner's content while a stop is selected. */
export function StopEditor({ draft: { stops, legs }, stopIndex, onDone }) {
  const { planner } = useRuntime();
  const stop = stops[stopIndex];
  const incomingLeg = legs[stopIndex - 1];
  const isLast = stopIndex === stops.length - 1;
  const modeLabel = `Way from stop ${stopIndex} to here`;
  return (
    <>
      <Row gap={spacing.md}>
        <StopBadge stopIndex={stopIndex} isSelected />
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="rowTitle" numberOfLines={1}>
            {stop.label ?? `Stop ${stopIndex + 1}`}
          </AppText>
          <AppText variant="secondary">Tap the map to move it</AppText>
        </View>
        <Button variant="secondary" isCompact label="Done" onPress={onDone} />
      </Row>
      {incomingLeg && (
        <>
          <AppText variant="caption">{modeLabel}</AppText>
          <ModeControl
            label={modeLabel}
            mode={incomingLeg.mode}
            onChange={(mode) => planner.setLegMode(stopIndex - 1, mode)}
          />
        </>
      )}
      {!isLast && (
        <Row>
          <Button
            variant="secondary"
            icon="map-marker-plus-outline"
            label="Insert after"
            style={layoutStyles.fill}
            onPress={() => planner.insertStopAfter(stopIndex)}
          />
          <Button
            variant="secondary"
            icon="arrow-u-left-top"
            label="Return here"
            style={layoutStyles.fill}
            onPress={() => planner.addStop(stop)}
          />
        </Row>
      )}
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Delete stop"
        onPress={() => planner.deleteStop(stopIndex)}
      />
    </>
  );
}
