import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { formatClockTime } from '../../ui/formatTime.js';
import { formatDistance, formatElevation } from '../../ui/formatUnits.js';
import { Icon } from '../../ui/Icon.js';
import { IconButton } from '../../ui/IconButton.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { colors, spacing } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { useNow } from '../../ui/useNow.js';
import { useUnits } from '../../ui/useUnits.js';
import { selectFollowStatus, selectIsGuiding, selectSession } from '../followSlice.js';
import { ScreenOnNote, SignalNote, SunsetNote } from './FollowNotes.js';

const CLOCK_INTERVAL_MS = 10_000;

function FollowProgress({ lengthM, isCompact }) {
  const units = useUnits();
  const status = useSelector(selectFollowStatus);
  // A fix can be newer than the last tick of the clock.
  const nowMs = Math.max(useNow(CLOCK_INTERVAL_MS), status.position?.t ?? 0);
  const arrivalMs = nowMs + status.remainingDurationS * 1000;
  const arrival = dayjs(arrivalMs);
  return (
    <>
      <StatRow>
        <Stat
          isSmall={isCompact}
          label="Remaining"
          value={formatDistance(status.remainingDistanceM, units)}
        />
        <Stat
          isSmall={isCompact}
          label="Climb left"
          value={formatElevation(status.remainingGainM, units)}
        />
        <Stat
          isSmall={isCompact}
          label={arrival.isSame(nowMs, 'day') ? 'Arrival' : `Arrival, ${arrival.format('MMM D')}`}
          value={formatClockTime(arrivalMs)}
        />
      </StatRow>
      {!isCompact && <ProgressBar label="Route progress" fraction={status.progressM / lengthM} />}
      <SunsetNote nowMs={nowMs} arrivalMs={arrivalMs} />
    </>
  );
}

function GuidancePanel({ session, isCompact, onReverse, onEnd }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <View style={!isCompact && styles.spaced}>
        <Row gap={spacing.xs}>
          <AppText role="heading" variant="rowTitle" numberOfLines={1} style={layoutStyles.fill}>
            {session.name}
          </AppText>
          <IconButton icon="swap-vertical" label="Reverse direction" onPress={onReverse} />
          <Button
            variant="secondary"
            isCompact
            label="End"
            aria-label="End following"
            onPress={() => setIsConfirming(true)}
          />
        </Row>
        <View style={styles.spaced}>
          <FollowProgress lengthM={session.lengthM} isCompact={isCompact} />
        </View>
      </View>
      <SignalNote />
      <ScreenOnNote />
      {isConfirming && (
        <ConfirmSheet
          title={`Stop following “${session.name}”?`}
          message="You will get no more off-route warnings."
          confirmLabel="Stop following"
          cancelLabel="Keep going"
          onConfirm={onEnd}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ArrivalPanel({ session, isCompact, onReverse, onEnd }) {
  const units = useUnits();
  return (
    <>
      <Row gap={spacing.md}>
        <Icon name="flag-checkered" size={32} color={colors.success} />
        <View style={layoutStyles.fill}>
          <AppText role="alert" variant={isCompact ? 'rowTitle' : 'sheetTitle'}>
            You have arrived
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {formatDistance(session.lengthM, units)} · {session.name}
          </AppText>
        </View>
        {isCompact && <Button variant="secondary" isCompact label="Done" onPress={onEnd} />}
      </Row>
      {!isCompact && (
        <Row>
          <Button
            variant="secondary"
            icon="arrow-u-left-top"
            label="Follow back"
            style={layoutStyles.fill}
            onPress={onReverse}
          />
          <Button label="Done" style={layoutStyles.fill} onPress={onEnd} />
        </Row>
      )}
    </>
  );
}

export function FollowPanel({ isCompact }) {
  const { follow } = useRuntime();
  const session = useSelector(selectSession);
  const Panel = useSelector(selectIsGuiding) ? GuidancePanel : ArrivalPanel;
  const failureMessage = 'The change could not be stored. Free some space on this phone.';
  const [reverseDirection] = useAction(follow.reverseDirection, failureMessage);
  const [endFollowing] = useAction(follow.endFollowing, failureMessage);
  return (
    <Panel
      session={session}
      isCompact={isCompact}
      onReverse={reverseDirection}
      onEnd={endFollowing}
    />
  );
}

const styles = StyleSheet.create({ spaced: { gap: spacing.sm } });
