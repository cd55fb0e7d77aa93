import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getDistanceM } from '../../geo/distance.js';
import { selectMapCenter } from '../../map/mapSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Avatar } from '../../ui/Avatar.js';
import { Banner } from '../../ui/Banner.js';
import { formatAge } from '../../ui/formatTime.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { useUnits } from '../../ui/useUnits.js';
import { PhotoPager } from './PhotoPager.js';
import { PostLabels } from './PostLabels.js';
import { PostMapSection } from './PostMapSection.js';
import { StoredPhoto } from './StoredPhoto.js';

function AuthorRow({ post }) {
  const nowMs = useNow(60_000);
  const units = useUnits();
  const distance = useSelector((state) =>
    formatDistance(getDistanceM(selectMapCenter(state), post), units),
  );
  const editedLabel = post.updatedAt > post.createdAt ? ' · Edited' : '';
  return (
    <Row gap={spacing.md}>
      <Avatar name={post.authorName} userId={post.authorId} size={36} />
      <View style={layoutStyles.fill}>
        <AppText variant="label" numberOfLines={1}>
          {post.authorName}
        </AppText>
        <AppText variant="secondary">
          {`${formatAge(post.createdAt, nowMs)}${editedLabel} · ${distance} away`}
        </AppText>
      </View>
    </Row>
  );
}

export function PostContent({ post }) {
  const { navigator } = useRuntime();
  const openViewer = (initialIndex) => navigator.openScreen('PhotoViewer', { post, initialIndex });
  return (
    <>
      {post.hidden && (
        <Banner
          tone="danger"
          icon="eye-off-outline"
          title="This post is hidden"
          message="Several people reported it, so only you can see it. Editing does not bring it back."
        />
      )}
      {post.photoUrls.length > 0 && (
        <PhotoPager
          photoUrls={post.photoUrls}
          style={styles.gallery}
          renderPhoto={(index) => (
            <StoredPhoto post={post} index={index} onPress={() => openViewer(index)} />
          )}
        />
      )}
      <View style={styles.heading}>
        <PostLabels post={post} />
        <AppText role="heading" variant="sheetTitle">
          {post.title}
        </AppText>
      </View>
      <AuthorRow post={post} />
      {post.body !== '' && <AppText selectable>{post.body}</AppText>}
      <PostMapSection post={post} />
    </>
  );
}

const styles = StyleSheet.create({
  gallery: {
    aspectRatio: 1.5,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
  heading: { gap: spacing.xs },
});
