import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { MapPreview } from '../../map/components/MapPreview.js';
import { selectMapCenter } from '../../map/mapSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { formatCoordinates } from '../../ui/formatUnits.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';
import { getPostTarget, PostMarker } from '../layers/PostLayers.js';
import { isAtLineStart } from '../postDraft.js';
import { FormSection } from './FormSection.js';

function describeLocation(draft) {
  if (!draft.location) return 'Tap the map to place the pin.';
  return isAtLineStart(draft)
    ? 'Start of the line. Tap to move it.'
    : 'Tap the map to move the pin.';
}

/** Chooses `draft.location`. The camera moves to a location that was set from outside the field. */
export function LocationField({ draft, error, onChange }) {
  const { location, type } = draft;
  const store = useStore();
  const [center, setCenter] = useState(() => location ?? selectMapCenter(store.getState()));
  const [chosenPosition, setChosenPosition] = useState(null);
  const externalLocation = location === chosenPosition ? null : location;
  const target = useMemo(
    () => externalLocation && getPostTarget(externalLocation, null),
    [externalLocation],
  );

  function choosePosition(position) {
    setChosenPosition(position);
    onChange(position);
  }

  return (
    <FormSection
      label="Location"
      hint={location ? formatCoordinates(location) : 'Required'}
      error={error}
    >
      <MapPreview
        isInteractive
        height={200}
        target={target}
        onCameraIdle={(camera) => setCenter(camera.center)}
        onPress={choosePosition}
      >
        {location && <PostMarker position={location} type={type} />}
      </MapPreview>
      <Row style={styles.caption}>
        <AppText variant="secondary" style={layoutStyles.fill}>
          {describeLocation(draft)}
        </AppText>
        <Button
          isCompact
          variant="link"
          label="Use map centre"
          style={styles.centerButton}
          onPress={() => choosePosition(center)}
        />
      </Row>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  caption: { marginVertical: -spacing.sm },
  centerButton: { paddingHorizontal: 0 },
});
