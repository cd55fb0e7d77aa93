import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip.js';
import { colors, spacing } from '../../ui/theme.js';
import { OPTIONAL_LAYERS } from '../downloadPlan.js';

/** One checkbox per optional layer; those outside `availableLayers` are disabled. */
export function LayerChoices({ availableLayers, layerIds, onChange }) {
  const toggleLayer = (id) =>
    onChange(layerIds.includes(id) ? layerIds.filter((other) => other !== id) : [...layerIds, id]);
  return (
    <View style={styles.choices}>
      {OPTIONAL_LAYERS.map((layer) => {
        const isChecked = layerIds.includes(layer.id);
        return (
          <Chip
            key={layer.id}
            role="checkbox"
            aria-checked={isChecked}
            label={layer.title}
            icon={isChecked ? 'check' : layer.icon}
            isSelected={isChecked}
            iconColor={isChecked ? undefined : colors.mutedText}
            disabled={!availableLayers.includes(layer)}
            onPress={() => toggleLayer(layer.id)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
