import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { OfflineLine } from '../../ui/OfflineLine.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { screenContentStyle } from '../../ui/Screen.js';
import { colors, spacing } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import {
  selectCriteria,
  selectFeed,
  selectFeedStatus,
  selectHasNextPage,
  selectVisiblePosts,
} from '../communitySlice.js';
import { useFeedUpdates } from '../hooks/useFeedUpdates.js';
import { FeedPlaceholder } from './FeedPlaceholder.js';
import { PostCard } from './PostCard.js';

function FeedNotice({ isOffline, hasFailed, updatedAtMs, onRetry }) {
  if (!isOffline && !hasFailed) return null;
  return (
    <View style={styles.notice}>
      {isOffline ? (
        <OfflineLine updatedAtMs={updatedAtMs} />
      ) : (
        <Banner message="The feed could not be updated." actionLabel="Retry" onAction={onRetry} />
      )}
    </View>
  );
}

export function FeedList() {
  const { feed: controller } = useRuntime();
  const nowMs = useNow(60_000);
  const { center, updatedAtMs } = useSelector(selectFeed) ?? {};
  const criteria = useSelector(selectCriteria);
  const posts = useSelector(selectVisiblePosts);
  const status = useSelector(selectFeedStatus);
  const isOnline = useSelector(selectIsOnline);
  const canLoadMore = useSelector(selectHasNextPage) && isOnline && posts.length > 0;
  const isOffline = !isOnline || status === 'unreachable';
  useFeedUpdates(center);

  const loadMoreButton = (
    <Button
      variant="secondary"
      label="Load older posts"
      isLoading={status === 'loadingMore'}
      onPress={controller.loadNextPage}
    />
  );

  return (
    <>
      {posts.length > 0 && (
        <FeedNotice
          isOffline={isOffline}
          hasFailed={status === 'failed'}
          updatedAtMs={updatedAtMs}
          onRetry={controller.refreshFeed}
        />
      )}
      <FlatList
        // New criteria reset the scroll position.
        key={JSON.stringify(criteria)}
        data={posts}
        initialNumToRender={5}
        contentContainerStyle={screenContentStyle}
        renderItem={({ item }) => <PostCard post={item} center={center} nowMs={nowMs} />}
        ListEmptyComponent={<FeedPlaceholder isOffline={isOffline} />}
        ListFooterComponent={canLoadMore ? loadMoreButton : null}
        refreshControl={
          <RefreshControl
            refreshing={status === 'refreshing'}
            tintColor={colors.mutedText}
            colors={[colors.primaryText]}
            progressBackgroundColor={colors.raised}
            onRefresh={controller.refreshFeed}
          />
        }
        onEndReachedThreshold={1}
        onEndReached={() => canLoadMore && status === 'idle' && controller.loadNextPage()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
