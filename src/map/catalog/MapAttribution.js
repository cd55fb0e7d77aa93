import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { ListCard } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { BASE_MAPS, resolveTileSource } from './layerCatalog.js';
import { selectActiveLayerIds } from './layersSlice.js';
import { useOverlays } from './useOverlays.js';

/** Returns `{ title, notice, shortName? }` for each source of the layers that are on. */
function useCredits() {
  const { tileSources } = useRuntime();
  const activeIds = useSelector(selectActiveLayerIds);
  const layers = [...BASE_MAPS, ...useOverlays()].filter(({ id }) => activeIds.includes(id));
  // Every base map draws OpenStreetMap data, or is replaced by Outdoor outside its coverage.
  const sourceIds = new Set([...layers.flatMap((layer) => layer.sourceIds ?? []), 'vector']);
  return [
    ...[...sourceIds].map((sourceId) => resolveTileSource(tileSources, sourceId).credit),
    ...layers
      .filter(({ attribution }) => attribution)
      .map(({ title, attribution }) => ({ title, notice: attribution })),
  ];
}

/** The names of the map's data providers; a press opens the full credits. */
export function MapAttribution() {
  const [isOpen, setIsOpen] = useState(false);
  const credits = useCredits();
  const shortNames = new Set(credits.flatMap(({ shortName }) => shortName ?? []));
  return (
    <>
      <Touchable aria-label="Map credits" style={styles.target} onPress={() => setIsOpen(true)}>
        <View style={styles.label}>
          <AppText variant="caption" color={colors.darkText} allowFontScaling={false}>
            {[...shortNames].sort().join(' ')}
          </AppText>
        </View>
      </Touchable>
      {isOpen && (
        <ModalSheet title="Map credits" onClose={() => setIsOpen(false)}>
          <ListCard>
            {credits.map(({ title, notice }) => (
              <ListRow key={title} title={title} subtitle={notice} />
            ))}
          </ListCard>
          <Button variant="secondary" label="Close" onPress={() => setIsOpen(false)} />
        </ModalSheet>
      )}
    </>
  );
}

// The label is one line high; the rest of its touch target overlaps its neighbours.
const TARGET_PADDING = 13;

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'flex-start',
    paddingVertical: TARGET_PADDING,
    marginVertical: -TARGET_PADDING,
  },
  label: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.mapLabel,
  },
});
