import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { showOnMap } from '../../map/showOnMap.js';
import { openWaypoint } from '../../map/waypoints/openWaypoint.js';
import { AppText } from '../../ui/AppText.js';
import { Card } from '../../ui/Card.js';
import { formatDate } from '../../ui/formatTime.js';
import { Icon } from '../../ui/Icon.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { LineThumbnail } from '../../ui/LineThumbnail.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, fonts, radii, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatRecordSummary, getRecordType } from '../describeRecord.js';
import { SyncBadge } from './SyncBadge.js';

function openRecord(runtime, record) {
  if (record.kind === 'waypoint') {
    showOnMap(runtime);
    openWaypoint(runtime, record);
  } else {
    runtime.navigator.openScreen('TrackDetail', { recordId: record.id });
  }
}

function Thumbnail({ record: { kind, preview } }) {
  if (kind !== 'waypoint') {
    return (
      <LineThumbnail
        preview={preview}
        color={kind === 'track' ? colors.recording : colors.primaryText}
      />
    );
  }
  return (
    <View style={styles.waypoint}>
      <Icon name="map-marker" size={30} color={colors.warning} />
    </View>
  );
}

export const RecordRow = memo(function RecordRow({ record }) {
  const runtime = useRuntime();
  const units = useUnits();
  const { label, icon } = getRecordType(record);
  const subtitle =
    record.kind === 'track' ? formatDate(record.createdAt, runtime.platform.clock.now()) : label;
  return (
    <Card style={styles.card} onPress={() => openRecord(runtime, record)}>
      <Thumbnail record={record} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {record.name}
        </AppText>
        <Row style={layoutStyles.spread}>
          <IconLabel icon={icon} label={subtitle} numberOfLines={1} style={layoutStyles.shrink} />
          {record.syncState !== 'local' && <SyncBadge syncState={record.syncState} />}
        </Row>
        <AppText variant="label" style={styles.summary}>
          {formatRecordSummary(record, units)}
        </AppText>
      </View>
      {record.syncState === 'local' && <Icon name="chevron-right" color={colors.mutedText} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  summary: { fontFamily: fonts.medium },
  waypoint: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
