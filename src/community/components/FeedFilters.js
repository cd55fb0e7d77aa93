import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../ui/Chip.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { selectCategory, selectRadiusId, setCategory, setRadiusId } from '../communitySlice.js';
import { CATEGORIES, describeRadius, RADIUS_IDS } from '../feedFilter.js';
import { OptionList } from './OptionList.js';

const RADIUS_TITLE = 'Distance from the map centre';

export function FeedFilters() {
  const dispatch = useDispatch();
  const units = useUnits();
  const category = useSelector(selectCategory);
  const radiusId = useSelector(selectRadiusId);
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  const getRadiusLabel = (id) => describeRadius(id, units).label;
  const isOwnCategory = category === 'own';
  const radiusLabel = getRadiusLabel(isOwnCategory ? 'unlimited' : radiusId);

  function handleRadiusChange(id) {
    setIsChoosingRadius(false);
    dispatch(setRadiusId(id));
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="map-marker-radius-outline"
          label={radiusLabel}
          aria-label={`Distance: ${radiusLabel}`}
          disabled={isOwnCategory}
          onPress={() => setIsChoosingRadius(true)}
        />
        {CATEGORIES.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === category}
            onPress={() => dispatch(setCategory(value))}
          />
        ))}
      </ScrollView>
      {isChoosingRadius && (
        <ModalSheet title={RADIUS_TITLE} onClose={() => setIsChoosingRadius(false)}>
          <OptionList
            label={RADIUS_TITLE}
            options={RADIUS_IDS.map((id) => ({ value: id, label: getRadiusLabel(id) }))}
            value={radiusId}
            onChange={handleRadiusChange}
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
