import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { colors, spacing } from '../../ui/theme.js';
import { FAILURES } from '../downloadFailures.js';
import { formatBytes, formatProgress } from '../formatArea.js';

function describeStatus(area, isOnline) {
  switch (area.state) {
    case 'ready':
      return {
        icon: 'check-circle',
        color: colors.success,
        label: `Ready · ${formatBytes(area.sizeBytes)}`,
      };
    case 'downloading':
      return {
        icon: 'download',
        color: colors.primaryText,
        label: `Downloading · ${formatProgress(area)} · ${formatBytes(area.sizeBytes)}`,
      };
    case 'failed':
      return {
        icon: 'alert-circle',
        color: colors.dangerText,
        label: `Failed. ${FAILURES[area.failure].message}`,
      };
    default:
      return isOnline
        ? { icon: 'clock-outline', label: 'Queued' }
        : {
            icon: 'cloud-off-outline',
            color: colors.warning,
            label: 'Queued · waiting for a connection',
          };
  }
}

export function AreaStatus({ area }) {
  const status = describeStatus(area, useSelector(selectIsOnline));
  return (
    <View style={styles.status}>
      <IconLabel {...status} />
      {['queued', 'downloading'].includes(area.state) && (
        <ProgressBar
          label={`Download of ${area.name}`}
          fraction={area.completedCount / area.tileCount}
          color={status.color ?? colors.mutedText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
