import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Icon } from '../../ui/Icon.js';
import { IconButton } from '../../ui/IconButton.js';
import { Row } from '../../ui/Row.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { MAX_PHOTO_COUNT } from '../postSchema.js';
import { FormSection } from './FormSection.js';
import { JpegImage } from './JpegImage.js';

/** `selection` is the result of usePhotoSelection. */
export function PhotoField({ photos, selection: { addPhotos, removePhoto, isAdding, message } }) {
  const freeCount = MAX_PHOTO_COUNT - photos.length;
  return (
    <FormSection label="Photos" hint={`${photos.length} of ${MAX_PHOTO_COUNT}`} error={message}>
      <Row style={styles.tiles}>
        {photos.map(({ id, thumbnail }, index) => (
          <View key={id} style={styles.tile}>
            <JpegImage base64={thumbnail} label={`Photo ${index + 1}`} />
            <IconButton
              label={`Remove photo ${index + 1}`}
              disabled={isAdding}
              style={styles.removeButton}
              onPress={() => removePhoto(id)}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </IconButton>
          </View>
        ))}
        {freeCount > 0 && (
          <Touchable
            aria-label="Add photos"
            aria-busy={isAdding}
            disabled={isAdding}
            style={[styles.addButton, { flex: freeCount }]}
            onPress={addPhotos}
          >
            {isAdding ? (
              <ActivityIndicator color={colors.primaryText} />
            ) : (
              <Icon name="image-plus-outline" size={24} color={colors.primaryText} />
            )}
            <AppText variant="caption" color={colors.primaryText} numberOfLines={1}>
              {freeCount > 1 ? 'Add photos' : 'Add'}
            </AppText>
          </Touchable>
        )}
      </Row>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  tiles: { height: 80, alignItems: 'stretch' },
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.button, backgroundColor: colors.border },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.scrim },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inactive,
    backgroundColor: colors.card,
  },
});
