import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { truncateText } from '../../core/truncateText.js';
import { PublishedLineActions } from '../../follow/components/PublishedLineActions.js';
import { getLineStats } from '../../geo/lineStats.js';
import { MapPreview } from '../../map/components/MapPreview.js';
import { CursorMarker } from '../../map/layers/CursorMarker.js';
import { showOnMap } from '../../map/showOnMap.js';
import { LineStats } from '../../tracks/components/LineStats.js';
import { MAX_NAME_LENGTH } from '../../tracks/recordSchema.js';
import { Banner } from '../../ui/Banner.js';
import { Card, ListCard } from '../../ui/Card.js';
import { ElevationProfile } from '../../ui/ElevationProfile.js';
import { formatCoordinates } from '../../ui/formatUnits.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { colors, spacing } from '../../ui/theme.js';
import { POST_SHEET_NAME } from '../communitySlice.js';
import { useAttachment } from '../hooks/useAttachment.js';
import { getPostTarget, PostLayers } from '../layers/PostLayers.js';

function LineDetails({ title, points, onCursorChange }) {
  const { navigator } = useRuntime();
  const stats = useMemo(() => getLineStats(points), [points]);
  const name = truncateText(title.trim(), MAX_NAME_LENGTH);
  const openSavedRoute = (recordId) => navigator.openScreen('TrackDetail', { recordId });

  return (
    <>
      <PublishedLineActions line={{ name, points }} onSaved={openSavedRoute} />
      <Card style={styles.details}>
        <LineStats line={stats} />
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
