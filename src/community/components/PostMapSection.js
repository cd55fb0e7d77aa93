import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FollowButton } from '../../follow/components/FollowButton.js';
import { getLineStats } from '../../geo/lineStats.js';
import { MapPreview } from '../../map/components/MapPreview.js';
import { CursorMarker } from '../../map/layers/CursorMarker.js';
import { showOnMap } from '../../map/showOnMap.js';
import { MAX_NAME_LENGTH } from '../../tracks/recordSchema.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { Card, ListCard } from '../../ui/Card.js';
import { ElevationProfile } from '../../ui/ElevationProfile.js';
import { formatCoordinates, formatDistance, formatElevation } from '../../ui/formatUnits.js';
import { ListRow } from '../../ui/ListRow.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { colors, spacing } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { useUnits } from '../../ui/useUnits.js';
import { useAttachment } from '../hooks/useAttachment.js';
import { getPostTarget, POST_SHEET_NAME, PostLayers } from '../layers/PostLayers.js';

const UNPAIRED_SURROGATE_AT_END = /[\uD800-\uDBFF]$/;

function LineDetails({ title, points, onCursorChange }) {
  const { library, navigator } = useRuntime();
  const units = useUnits();
  const { distanceM, gainM, maxEleM } = useMemo(() => getLineStats(points), [points]);
  const name = title.trim().slice(0, MAX_NAME_LENGTH).replace(UNPAIRED_SURROGATE_AT_END, '');

  const [saveRoute, isSaving] = useAction(async () => {
    const waypoints = [points[0], points.at(-1)].map(({ lat, lon }) => ({ lat, lon }));
    const fields = { kind: 'route', source: 'community', name, waypoints };
    const record = await library.createRecord(fields, points);
    navigator.openScreen('TrackDetail', { recordId: record.id });
  }, 'The route could not be saved. Free some space on this phone and try again.');

  return (
    <>
      <Row>
        <FollowButton line={{ name, points }} style={layoutStyles.fill} />
        <Button
          variant="secondary"
          icon="bookmark-outline"
          label="Save as route"
          isLoading={isSaving}
          style={layoutStyles.shrink}
          onPress={saveRoute}
        />
      </Row>
      <Card style={styles.details}>
        <StatRow>
          <Stat isSmall label="Distance" value={formatDistance(distanceM, units)} />
          <Stat isSmall label="Climb" value={formatElevation(gainM, units)} />
          <Stat isSmall label="Highest point" value={formatElevation(maxEleM, units)} />
        </StatRow>
        <ElevationProfile
          points={points}
          color={colors.primaryText}
          height={72}
          onCursorChange={onCursorChange}
        />
      </Card>
    </>
  );
}

function LineSection({ title, line: { value, error, isLoading, retryLoad }, onCursorChange }) {
  if (isLoading) return <Skeleton height={180} />;
  if (error) {
    return (
      <Banner
        message="The attached line could not be loaded."
        actionLabel="Retry"
        onAction={retryLoad}
      />
    );
  }
  if (!value) return <Banner message="The attached line is damaged and cannot be shown." />;
  return <LineDetails title={title} points={value} onCursorChange={onCursorChange} />;
}

/** The location of a post and its attached line, with the actions on them. */
export function PostMapSection({ post }) {
  const runtime = useRuntime();
  const { id, trackId, lat, lon } = post;
  const [cursorPosition, setCursorPosition] = useState(null);
  const line = useAttachment(
    useCallback(async () => trackId && runtime.posts.readLine(id, trackId), [runtime, id, trackId]),
  );
  const points = line.value ?? null;
  const target = useMemo(() => getPostTarget({ lat, lon }, points), [lat, lon, points]);

  function showPostOnMap() {
    const sheet = { name: POST_SHEET_NAME, params: { post, points } };
    showOnMap(runtime, { target: getPostTarget(post, points), sheet });
  }

  return (
    <>
      <MapPreview height={trackId ? 220 : 160} target={target}>
        <PostLayers post={post} points={points} />
        <CursorMarker position={cursorPosition} color={colors.primary} />
      </MapPreview>
      {trackId && <LineSection title={post.title} line={line} onCursorChange={setCursorPosition} />}
      <ListCard>
        <ListRow
          icon="map-outline"
          title="Show on map"
          subtitle={formatCoordinates(post)}
          aria-label="Show on map"
          onPress={showPostOnMap}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });
