import { StyleSheet, View } from 'react-native';
import { getDistanceM } from '../../../geo/distance.js';
import { getRecordType } from '../../../tracks/describeRecord.js';
import { AppText } from '../../../ui/AppText.js';
import { formatDistance } from '../../../ui/formatUnits.js';
import { Icon } from '../../../ui/Icon.js';
import { ListRow } from '../../../ui/ListRow.js';
import { useRuntime } from '../../../ui/runtimeContext.js';
import { colors, radii } from '../../../ui/theme.js';
import { useUnits } from '../../../ui/useUnits.js';
import { openPlace, openRecordResult } from '../openSearchResult.js';
import { describePlaceKind, formatPlaceSubtitle } from '../placeKinds.js';

const RECORD_COLORS = {
  track: colors.recording,
  route: colors.primaryText,
  waypoint: colors.warning,
};

function ResultRow({ icon, iconColor, distanceM, ...props }) {
  const units = useUnits();
  return (
    <ListRow
      leading={
        <View style={styles.badge}>
          <Icon name={icon} size={20} color={iconColor} />
        </View>
      }
      trailing={<AppText variant="secondary">{formatDistance(distanceM, units)}</AppText>}
      {...props}
    />
  );
}

/** `origin` is the position that the row's distance is measured from. */
export function PlaceRow({ place, origin }) {
  const runtime = useRuntime();
  return (
    <ResultRow
      icon={describePlaceKind(place.kind).icon}
      title={place.name}
      subtitle={formatPlaceSubtitle(place)}
      distanceM={getDistanceM(origin, place)}
      onPress={() => openPlace(runtime, place)}
    />
  );
}

function getRecordPosition({ lat, lon, bounds }) {
  if (!bounds) return { lat, lon };
  const [west, south, east, north] = bounds;
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function RecordRow({ record, origin }) {
  const runtime = useRuntime();
  const units = useUnits();
  const { icon, label } = getRecordType(record);
  const isLine = record.kind !== 'waypoint';
  return (
    <ResultRow
      icon={icon}
      iconColor={RECORD_COLORS[record.kind]}
      title={record.name}
      subtitle={isLine ? `${label} · ${formatDistance(record.distanceM, units)} long` : label}
      distanceM={getDistanceM(origin, getRecordPosition(record))}
      onPress={() => openRecordResult(runtime, record)}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
