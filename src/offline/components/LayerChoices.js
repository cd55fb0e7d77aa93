import { DOWNLOADABLE_LAYERS } from '../../map/catalog/layerCatalog.js';
import { Chip } from '../../ui/Chip.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, spacing } from '../../ui/theme.js';

/** One checkbox per downloadable layer; those outside `availableLayers` are disabled. */
export function LayerChoices({ availableLayers, layerIds, onChange }) {
  const toggleLayer = (id) =>
    onChange(layerIds.includes(id) ? layerIds.filter((other) => other !== id) : [...layerIds, id]);
  return (
    <Row gap={0} style={[layoutStyles.wrap, { columnGap: spacing.sm }]}>
      {DOWNLOADABLE_LAYERS.map((layer) => {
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
    </Row>
  );
}
