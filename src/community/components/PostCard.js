import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDistanceM } from '../../geo/distance.js';
import { AppText } from '../../ui/AppText.js';
import { Avatar } from '../../ui/Avatar.js';
import { Card } from '../../ui/Card.js';
import { formatAge } from '../../ui/formatTime.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { LineThumbnail } from '../../ui/LineThumbnail.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatLineSummary } from '../formatLineSummary.js';
import { POST_TYPES } from '../postSchema.js';
import { JpegImage } from './JpegImage.js';
import { PhotoBadge } from './PhotoBadge.js';
import { PostLabels } from './PostLabels.js';

function PostSummary({ post, units }) {
  const { title, body, lineSummary } = post;
  return (
    <Row gap={spacing.md} style={styles.summary}>
      <View style={styles.text}>
        <PostLabels post={post} />
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(lineSummary || body) && (
          <AppText color={colors.mutedText} numberOfLines={2} style={styles.excerpt}>
            {lineSummary ? formatLineSummary(lineSummary, units) : body.replace(/\s+/g, ' ')}
          </AppText>
        )}
      </View>
      {lineSummary?.preview && (
        <LineThumbnail preview={lineSummary.preview} color={colors.primaryText} />
      )}
    </Row>
  );
}

/** One post of the feed, with its distance from `center`. */
export const PostCard = memo(function PostCard({ post, center, nowMs }) {
  const { navigator } = useRuntime();
  const units = useUnits();
  const { type, title, authorId, authorName, thumbnail, photoUrls } = post;
  const age = formatAge(post.createdAt, nowMs);
  const distance = `${formatDistance(getDistanceM(center, post), units)} away`;
  const typeLabel = `${POST_TYPES[type].label}${post.hidden ? ', hidden' : ''}`;
  return (
    <Card
      aria-label={`${title}. ${typeLabel}, by ${authorName}, ${age}, ${distance}`}
      style={styles.card}
      onPress={() => navigator.openScreen('PostDetail', { postId: post.id })}
    >
      {thumbnail && (
        <View style={styles.cover}>
          <JpegImage base64={thumbnail} label={`Photo for ${title}`} />
          {photoUrls.length > 1 && <PhotoBadge label={`${photoUrls.length} photos`} />}
        </View>
      )}
      <View style={styles.content}>
        <PostSummary post={post} units={units} />
        <Row>
          <Avatar name={authorName} userId={authorId} size={22} />
          <Row gap={0} style={layoutStyles.fill}>
            <AppText variant="secondary" numberOfLines={1} style={layoutStyles.shrink}>
              {authorName}
            </AppText>
            <AppText variant="secondary" style={styles.age}>{` · ${age}`}</AppText>
          </Row>
          <AppText variant="secondary">{distance}</AppText>
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: { aspectRatio: 2.4, backgroundColor: colors.border },
  content: { gap: spacing.sm, padding: spacing.md },
  summary: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
  excerpt: { fontSize: 14, lineHeight: 20 },
  age: { flexShrink: 0, marginRight: spacing.xs },
});
