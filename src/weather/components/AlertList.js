import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { ListCard } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors, spacing } from '../../ui/theme.js';
import { listActiveAlerts } from '../forecast.js';
import { formatZonedTime, getForeignZoneName } from '../zonedTime.js';
import { DataNotice } from './DataNotice.js';

function formatPeriod({ startsMs, endsMs }, timeZone, nowMs) {
  const formatTime = (timeMs) =>
    [formatZonedTime(timeMs, timeZone, 'ddd h:mm A'), getForeignZoneName([timeMs], timeZone)]
      .filter(Boolean)
      .join(' ');
  return startsMs > nowMs
    ? `${formatTime(startsMs)} to ${formatTime(endsMs)}`
    : `Until ${formatTime(endsMs)}`;
}

function AlertRow({ alert, timeZone, nowMs }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isSevere = ['Extreme', 'Severe'].includes(alert.severity);
  return (
    <View>
      <ListRow
        icon="alert"
        iconColor={isSevere ? colors.dangerText : colors.warning}
        title={alert.event}
        subtitle={formatPeriod(alert, timeZone, nowMs)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.mutedText} />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {alert.description && <AppText color={colors.mutedText}>{alert.description}</AppText>}
          {alert.instruction && <AppText>{alert.instruction}</AppText>}
        </View>
      )}
    </View>
  );
}

/** The active alerts, and a notice when they could not be checked. */
export function AlertList({ alerts, timeZone, nowMs }) {
  const activeAlerts = listActiveAlerts(alerts.value ?? [], nowMs);
  return (
    <>
      {activeAlerts.length > 0 && (
        <ListCard>
          {activeAlerts.map((alert, index) => (
            <AlertRow key={`${index} ${alert.event}`} {...{ alert, timeZone, nowMs }} />
          ))}
        </ListCard>
      )}
      {alerts.status === 'failed' && <DataNotice data={alerts} subject="weather alerts" />}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
