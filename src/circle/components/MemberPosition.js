import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { getBearingDegrees } from '../../geo/distance.js';
import { MapPreview } from '../../map/components/MapPreview.js';
import { selectPosition } from '../../map/location/locationSlice.js';
import { Button } from '../../ui/Button.js';
import { Card, ListCard } from '../../ui/Card.js';
import { formatPercent } from '../../ui/formatPercent.js';
import { formatAge, formatTimestamp } from '../../ui/formatTime.js';
import {
  formatCoordinates,
  formatDirection,
  formatDistance,
  formatSpeed,
  UNKNOWN_VALUE,
} from '../../ui/formatUnits.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { colors } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { useDistanceText } from '../hooks/useDistanceText.js';
import { usePositionDemand } from '../hooks/usePositionDemand.js';
import { AvatarMarker } from '../layers/AvatarMarker.js';
import { isMemberStale } from '../members.js';
import { showMembersOnMap } from '../showMembersOnMap.js';

const MEMBER_ZOOM = 13;
const MAP_HEIGHT_RATIO = 0.32;

function MemberStats({ member: { position, speedMps, batteryPercent } }) {
  const units = useUnits();
  const distanceText = useDistanceText(position);
  const direction = useSelector((state) => {
    const ownPosition = selectPosition(state);
    return ownPosition && formatDirection(getBearingDegrees(ownPosition, position));
  });
  return (
    <Card>
      <StatRow>
        <Stat
          isSmall
          label={direction ? `To the ${direction}` : 'Distance'}
          value={distanceText ?? UNKNOWN_VALUE}
        />
        <Stat isSmall label="Speed" value={formatSpeed(speedMps, units)} />
        <Stat isSmall label="Battery" value={formatPercent(batteryPercent)} />
      </StatRow>
    </Card>
  );
}

/** The details of a `member` who has a position. */
export function MemberPosition({ member, nowMs }) {
  const runtime = useRuntime();
  const units = useUnits();
  const frame = useSafeAreaFrame();
  const { position, seenAtMs } = member;
  const { lat, lon } = position;
  const target = useMemo(() => ({ center: { lat, lon }, zoom: MEMBER_ZOOM }), [lat, lon]);
  usePositionDemand();
  return (
    <>
      <MapPreview height={Math.round(frame.height * MAP_HEIGHT_RATIO)} target={target}>
        <AvatarMarker members={[member]} nowMs={nowMs} avatarSize={44} />
      </MapPreview>
      <MemberStats member={member} />
      <ListCard>
        <ListRow
          icon="clock-outline"
          iconColor={isMemberStale(member, nowMs) ? colors.mutedText : colors.success}
          title={formatAge(seenAtMs, nowMs)}
          subtitle={`Last seen ${formatTimestamp(seenAtMs, nowMs)}`}
        />
        <ListRow
          icon="crosshairs-gps"
          title={formatCoordinates(position)}
          subtitle={`Last position, within ${formatDistance(position.accuracy, units)}`}
        />
      </ListCard>
      <Button
        icon="map-outline"
        label="Show on map"
        onPress={() => showMembersOnMap(runtime, target)}
      />
    </>
  );
}
