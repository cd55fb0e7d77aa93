import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { ListCard } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';
import { useConnectionSummary } from '../hooks/useConnectionSummary.js';
import { selectActiveDevice, selectStatus } from '../vehicleSlice.js';
import { ConnectionIcon } from './ConnectionIcon.js';
import { DialGauge } from './DialGauge.js';
import { ReadingCard } from './ReadingCard.js';
import { StripPicker } from './StripPicker.js';

const MAX_RPM = 7000;
const MAX_SPEED_KMH = 180;

function ConnectionCard() {
  const { vehicle } = useRuntime();
  const device = useSelector(selectActiveDevice);
  const summary = useConnectionSummary();
  return (
    <ListCard>
      <ListRow
        aria-live="polite"
        title={device.name}
        subtitle={summary.label}
        leading={<ConnectionIcon summary={summary} />}
        trailing={
          <Button
            isCompact
            variant="link"
            label={summary.isBusy ? 'Cancel' : 'Disconnect'}
            style={styles.action}
            onPress={vehicle.stopOperation}
          />
        }
      />
    </ListCard>
  );
}

export function Dashboard() {
  const status = useSelector(selectStatus);
  return (
    <>
      <ConnectionCard />
      {status === 'ignitionOff' && (
        <Banner
          tone="info"
          icon="information-outline"
          title="Turn on the ignition"
          message="The adapter is connected, but the vehicle is not answering. The gauges start by themselves when it does."
        />
      )}
      <View style={styles.row}>
        <DialGauge readingKey="rpm" maxValue={MAX_RPM} color={colors.recording} />
        <DialGauge readingKey="speedKmh" maxValue={MAX_SPEED_KMH} color={colors.primaryText} />
      </View>
      <View style={styles.row}>
        <ReadingCard readingKey="coolantC" />
        <ReadingCard readingKey="throttlePct" />
      </View>
      <View style={styles.row}>
        <ReadingCard readingKey="voltage" />
        <ReadingCard readingKey="fuelPct" />
      </View>
      <StripPicker />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  action: { marginHorizontal: -spacing.md },
});
