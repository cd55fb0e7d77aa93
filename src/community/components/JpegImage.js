import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.js';
import { colors } from '../../ui/theme.js';

/** Fills its parent with a base64 JPEG, or with an icon when that cannot be decoded. */
export function JpegImage({ base64, label, contentFit = 'cover' }) {
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${base64}` }), [base64]);
  const [failedSource, setFailedSource] = useState(null);
  if (failedSource === source) {
    return (
      <View accessible aria-label="This photo cannot be shown" style={styles.failure}>
        <Icon name="image-broken-variant" size={32} color={colors.mutedText} />
      </View>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedSource(source)}
    />
  );
}

const styles = StyleSheet.create({
  failure: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
