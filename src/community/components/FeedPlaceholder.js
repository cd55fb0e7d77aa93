import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { EmptyState, ErrorState } from '../../ui/EmptyState.js';
import { OfflineLine } from '../../ui/OfflineLine.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import {
  selectCriteria,
  selectFeed,
  selectFeedStatus,
  selectHasNextPage,
  selectIsFeedBusy,
  selectIsFeedForCriteria,
  selectRadiusId,
  setRadiusId,
} from '../communitySlice.js';
import { describeRadius } from '../feedFilter.js';
import { POST_TYPES } from '../postSchema.js';

const SKELETON_COVER_HEIGHTS = [128, 0, 0];

function FeedSkeleton() {
  return (
    <View style={styles.cards}>
      {SKELETON_COVER_HEIGHTS.map((coverHeight, index) => (
        <Card key={index} style={styles.lines}>
          {coverHeight > 0 && <Skeleton height={coverHeight} />}
          <Skeleton height={14} width="25%" />
          <Skeleton height={18} width="70%" />
          <Skeleton height={14} />
          <Skeleton height={14} width="40%" />
        </Card>
      ))}
    </View>
  );
}

function EmptyFeed() {
  const { feed, navigator } = useRuntime();
  const dispatch = useDispatch();
  const { authorId, type, radiusM } = useSelector(selectCriteria);
  const hasNextPage = useSelector(selectHasNextPage);
  const radiusLabel = describeRadius(useSelector(selectRadiusId), useUnits()).label;
  const noun = type ? POST_TYPES[type].pluralLabel.toLowerCase() : 'posts';
  const area = radiusM ? ` within ${radiusLabel} of the map centre` : '';

  if (hasNextPage) {
    return (
      <EmptyState
        icon="history"
        title={`No recent ${noun}`}
        message={`There may be older ones${area}.`}
      >
        <Button variant="secondary" label="Load older posts" onPress={feed.loadNextPage} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="forum-outline"
      title={`No ${noun} yet`}
      message={
        authorId
          ? 'The routes, conditions and tips that you post appear here.'
          : `Be the first to share what you know${area}.`
      }
    >
      <Button
        variant="secondary"
        icon="plus"
        label="Write a post"
        onPress={() => navigator.openScreen('PostEditor')}
      />
      {radiusM !== null && (
        <Button
          variant="link"
          label="Show posts from anywhere"
          onPress={() => dispatch(setRadiusId('unlimited'))}
        />
      )}
    </EmptyState>
  );
}

/** What the feed shows when it has no post: its offline, error, loading or empty state. */
export function FeedPlaceholder({ isOffline }) {
  const { feed } = useRuntime();
  const status = useSelector(selectFeedStatus);
  const updatedAtMs = useSelector((state) => selectFeed(state)?.updatedAtMs ?? null);
  const isBusy = useSelector(selectIsFeedBusy);
  const isLoaded = useSelector(selectIsFeedForCriteria);

  if (isOffline) {
    return (
      <>
        <OfflineLine updatedAtMs={updatedAtMs} />
        <EmptyState
          icon="cloud-off-outline"
          title="No saved posts"
          message="Posts load when you have a connection again."
        >
          {status === 'unreachable' && (
            <Button variant="secondary" icon="refresh" label="Retry" onPress={feed.refreshFeed} />
          )}
        </EmptyState>
      </>
    );
  }
  if (status === 'failed') {
    return <ErrorState message="Posts could not be loaded." onRetry={feed.refreshFeed} />;
  }
  return isBusy || !isLoaded ? <FeedSkeleton /> : <EmptyFeed />;
}

const styles = StyleSheet.create({ cards: { gap: spacing.md }, lines: { gap: spacing.sm } });
