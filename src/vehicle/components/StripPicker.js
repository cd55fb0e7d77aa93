import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../ui/Chip.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { colors, spacing } from '../../ui/theme.js';
import { READINGS } from '../readings.js';
import {
  MAX_STRIP_READING_COUNT,
  selectStripKeys,
  selectSupportedKeys,
  toggleStripKey,
} from '../vehicleSlice.js';

export function StripPicker() {
  const dispatch = useDispatch();
  const stripKeys = useSelector(selectStripKeys);
  const supportedKeys = useSelector(selectSupportedKeys);
  const offeredKeys = Object.keys(READINGS).filter(
    (key) => supportedKeys.includes(key) || stripKeys.includes(key),
  );
  return (
    <>
      <SectionHeader
        title="Show on the map"
        detail={`${stripKeys.length} of ${MAX_STRIP_READING_COUNT}`}
      />
      <View style={styles.chips}>
        {offeredKeys.map((key) => {
          const isSelected = stripKeys.includes(key);
          return (
            <Chip
              key={key}
              role="checkbox"
              aria-checked={isSelected}
              label={READINGS[key].label}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              selectedColor={colors.primary}
              disabled={!isSelected && stripKeys.length === MAX_STRIP_READING_COUNT}
              onPress={() => dispatch(toggleStripKey(key))}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
