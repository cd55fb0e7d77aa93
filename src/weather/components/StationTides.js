import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Card } from '../../ui/Card.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { colors, spacing } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatCountdown, formatTideHeight } from '../formatWeather.js';
import { useCachedValue } from '../hooks/useCachedData.js';
import { createTideCurve, getTideAt } from '../tideCurve.js';
import { getStationTimeZone, getTwoDayRange } from '../zonedTime.js';
import { DataNotice } from './DataNotice.js';
import { TideChart } from './TideChart.js';
import { TideDay } from './TideDay.js';
import { ZoneNote } from './ZoneNote.js';

export const TIDE_CARD_HEIGHT = 370;

function CurrentTide({ extremes, nowMs }) {
  const { heightM, isRising, nextExtreme } = getTideAt(extremes, nowMs);
  const countdown = formatCountdown(nextExtreme.timeMs - nowMs);
  return (
    <Row gap={spacing.md}>
      <AppText variant="stat">{formatTideHeight(heightM, useUnits())}</AppText>
      <IconLabel
        icon={isRising ? 'arrow-top-right' : 'arrow-bottom-right'}
        iconColor={colors.primaryText}
        label={isRising ? `Rising · high in ${countdown}` : `Falling · low in ${countdown}`}
        style={layoutStyles.fill}
      />
    </Row>
  );
}

function TideCard({ extremes, station }) {
  const nowMs = useNow(60_000);
  const timeZone = getStationTimeZone(station, nowMs);
  const range = getTwoDayRange(nowMs, timeZone);
  const { startMs, tomorrowMs, endMs } = range;
  const heightsM = useMemo(
    () => createTideCurve(extremes, startMs, endMs),
    [extremes, startMs, endMs],
  );
  if (!heightsM) {
    return (
      <Banner
        icon="clock-alert-outline"
        title="The tides are out of date"
        message="They no longer cover today and tomorrow."
      />
    );
  }
  const sharedProps = { extremes, timeZone, nowMs };
  return (
    <>
      <Card style={styles.card}>
        <CurrentTide extremes={extremes} nowMs={nowMs} />
        <TideChart heightsM={heightsM} range={range} {...sharedProps} />
        <View style={styles.days}>
          <TideDay title="Today" startMs={startMs} endMs={tomorrowMs} {...sharedProps} />
          <TideDay title="Tomorrow" startMs={tomorrowMs} endMs={endMs} {...sharedProps} />
        </View>
        <AppText variant="caption" style={styles.datum}>
          NOAA predictions above mean lower low water (MLLW). Not for navigation.
        </AppText>
      </Card>
      <ZoneNote timeZone={timeZone} startMs={startMs} endMs={endMs} />
    </>
  );
}

/** One station's tides today and tomorrow, in the station's time zone. */
export const StationTides = memo(function StationTides({ station }) {
  const data = useCachedValue(useRuntime().weatherCache.tideExtremes, station.id);
  return (
    <>
      <DataNotice data={data} subject="tides" />
      {data.status === 'loading' && <Skeleton height={TIDE_CARD_HEIGHT} />}
      {data.value && <TideCard key={station.id} extremes={data.value} station={station} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  days: { flexDirection: 'row', gap: spacing.xl },
  datum: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
