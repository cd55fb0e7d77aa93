import { useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useAttachment } from '../hooks/useAttachment.js';
import { JpegImage } from './JpegImage.js';

/** Downloads and shows the photo at `index`. Index 0 shows the post's thumbnail until then. */
export function StoredPhoto({ post: { photoUrls, thumbnail }, index, contentFit, onPress }) {
  const { posts } = useRuntime();
  const photoUrl = photoUrls[index];
  const { value, error, retryLoad } = useAttachment(
    useCallback(() => posts.readPhoto(photoUrl), [posts, photoUrl]),
  );
  const base64 = value?.jpeg ?? (index === 0 ? thumbnail : null);
  const label = `Photo ${index + 1} of ${photoUrls.length}`;

  if (base64 === null) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        {error ? (
          <Button
            variant="secondary"
            icon="refresh"
            label="Photo not loaded. Retry"
            onPress={retryLoad}
          />
        ) : (
          <ActivityIndicator aria-label="Loading photo" color={colors.mutedText} />
        )}
      </View>
    );
  }
  const image = <JpegImage base64={base64} label={label} contentFit={contentFit} />;
  if (!onPress) return image;
  return (
    <Touchable
      aria-label={`Open ${label.toLowerCase()}`}
      style={StyleSheet.absoluteFill}
      onPress={onPress}
    >
      {image}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
