import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { floatingCardStyle } from '../../ui/floatingCardStyle.js';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useConnectionSummary } from '../hooks/useConnectionSummary.js';
import { useReading } from '../hooks/useReading.js';
import { READINGS } from '../readings.js';
import { selectActiveDevice, selectStatus, selectStripKeys } from '../vehicleSlice.js';
import { ConnectionIcon } from './ConnectionIcon.js';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function StripReading({ readingKey, hasDivider }) {
  const { value, figure, unit, description } = useReading(readingKey);
  const isLive = value !== null;
  // Four columns leave no room for a unit beside "4,200" or "104", so it is the label there.
  const label = readingKey === 'speedKmh' ? unit : READINGS[readingKey].label;
  const showsUnit = isLive && !['rpm', 'speedKmh'].includes(readingKey);
  return (
    <View aria-label={description} style={[styles.reading, hasDivider && styles.divider]}>
      <AppText variant="smallStat" color={isLive ? colors.text : colors.mutedText} {...TEXT_PROPS}>
        {figure}
        {showsUnit && <AppText variant="caption" {...TEXT_PROPS}>{` ${unit}`}</AppText>}
      </AppText>
      <AppText variant="caption" style={styles.label} {...TEXT_PROPS}>
        {label}
      </AppText>
    </View>
  );
}

/** The chosen readings over the map, or the state of the connection while there are none. */
export function GaugeStrip() {
  const { navigator, vehicle } = useRuntime();
  const device = useSelector(selectActiveDevice);
  const status = useSelector(selectStatus);
  const stripKeys = useSelector(selectStripKeys);
  const summary = useConnectionSummary();
  if (!device || !summary || stripKeys.length === 0) return null;
  const isConnected = status === 'connected';
  return (
    <Row gap={0} style={styles.strip}>
      <Touchable
        accessibilityHint="Opens the Vehicle screen"
        style={styles.content}
        onPress={() => navigator.openScreen('Vehicle')}
      >
        {isConnected ? (
          stripKeys.map((key, index) => (
            <StripReading key={key} readingKey={key} hasDivider={index > 0} />
          ))
        ) : (
          <Row style={styles.summary}>
            <ConnectionIcon summary={summary} />
            <AppText variant="label" style={layoutStyles.fill} {...TEXT_PROPS}>
              {summary.label}
            </AppText>
          </Row>
        )}
      </Touchable>
      {!isConnected && (
        <IconButton
          icon="close"
          label="Stop the vehicle gauges"
          color={colors.mutedText}
          onPress={vehicle.stopOperation}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: floatingCardStyle,
  content: { flex: 1, minHeight: sizes.mapButton, flexDirection: 'row', alignItems: 'center' },
  reading: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  label: { marginTop: -2 },
  summary: { flex: 1, paddingLeft: spacing.md },
});
