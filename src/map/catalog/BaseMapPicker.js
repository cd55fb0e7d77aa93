import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { colors, fonts, radii, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { BASE_MAPS, getLayer } from './layerCatalog.js';
import { THUMBNAILS } from './layerImages.js';
import { selectBaseMapId, setBaseMap } from './layersSlice.js';

export function BaseMapPicker() {
  const dispatch = useDispatch();
  const selectedBaseMap = getLayer(useSelector(selectBaseMapId));
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Base map" style={styles.options}>
        {BASE_MAPS.map(({ id, title }) => {
          const isSelected = id === selectedBaseMap.id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={title}
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => dispatch(setBaseMap(id))}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <Image source={THUMBNAILS[id]} alt="" style={styles.thumbnail} />
              </View>
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.25}
                style={isSelected && styles.selectedTitle}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <IconLabel icon={selectedBaseMap.icon} label={selectedBaseMap.description} />
    </View>
  );
}

const FRAME_INSET = 4;

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  options: { flexDirection: 'row', marginHorizontal: -FRAME_INSET },
  option: { flex: 1, alignItems: 'center', gap: 2 },
  frame: {
    width: '100%',
    aspectRatio: 1,
    padding: FRAME_INSET / 2,
    borderWidth: FRAME_INSET / 2,
    borderRadius: radii.card,
    borderColor: colors.transparent,
  },
  selectedFrame: { borderColor: colors.primaryText },
  thumbnail: { flex: 1, borderRadius: radii.card - FRAME_INSET, backgroundColor: colors.card },
  selectedTitle: { color: colors.text, fontFamily: fonts.semiBold },
});
