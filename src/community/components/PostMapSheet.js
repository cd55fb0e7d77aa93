import { StyleSheet, View } from 'react-native';
import { MapSheet } from '../../map/components/MapSheet.js';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { formatCoordinates } from '../../ui/formatUnits.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SheetHeader } from '../../ui/Sheet.js';
import { spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatLineSummary } from '../formatLineSummary.js';
import { PostLabels } from './PostLabels.js';

/** The sheet of "Show on map". OpenPostLayers draws the same post. */
export function PostMapSheet({ post, onClose }) {
  const { navigator } = useRuntime();
  const units = useUnits();
  const detail = post.lineSummary
    ? formatLineSummary(post.lineSummary, units)
    : formatCoordinates(post);

  function openPost() {
    onClose();
    navigator.openScreen('PostDetail', { postId: post.id });
  }

  return (
    <MapSheet onClose={onClose}>
      <View style={styles.heading}>
        <PostLabels post={post} />
        <SheetHeader title={post.title} onAction={onClose} />
        <AppText variant="secondary">{`${post.authorName} · ${detail}`}</AppText>
      </View>
      <Button variant="secondary" icon="forum-outline" label="Open post" onPress={openPost} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
