import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { Card } from '../../ui/Card.js';
import { colors, fonts, spacing } from '../../ui/theme.js';
import { useReading } from '../hooks/useReading.js';
import { READINGS } from '../readings.js';
import { selectSupportedKeys } from '../vehicleSlice.js';
import { HistoryChart } from './HistoryChart.js';

const UNSUPPORTED_TEXT = 'Not reported by this vehicle';

export function ReadingCard({ readingKey }) {
  const { value, figure, unit, description } = useReading(readingKey);
  const isSupported = useSelector(selectSupportedKeys).includes(readingKey);
  const isLive = value !== null;
  const { label } = READINGS[readingKey];
  return (
    <Card
      accessible
      aria-label={isSupported ? description : `${label}: ${UNSUPPORTED_TEXT}`}
      style={styles.card}
    >
      <AppText variant="caption">{label}</AppText>
      <AppText variant="stat" color={isLive ? colors.text : colors.mutedText} numberOfLines={1}>
        {figure}
        {isLive && <AppText variant="secondary" style={styles.unit}>{` ${unit}`}</AppText>}
      </AppText>
      {isSupported ? (
        <HistoryChart readingKey={readingKey} isLive={isLive} />
      ) : (
        <AppText variant="caption" style={styles.note}>
          {UNSUPPORTED_TEXT}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  unit: { fontFamily: fonts.medium, letterSpacing: 0 },
  note: { marginTop: spacing.xs },
});
