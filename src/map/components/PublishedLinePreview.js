import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBounds } from '../../geo/bounds.js';
import { createPublishedLine, HIDDEN_END_LENGTH_M } from '../../geo/publishedLine.js';
import { Banner } from '../../ui/Banner.js';
import { ListCard } from '../../ui/Card.js';
import { formatElevation } from '../../ui/formatUnits.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors, spacing } from '../../ui/theme.js';
import { Toggle } from '../../ui/Toggle.js';
import { useUnits } from '../../ui/useUnits.js';
import { LineLayer } from '../layers/LineLayer.js';
import { MapPreview } from './MapPreview.js';

const MAP_HEIGHT = 180;
const TOGGLE_LABEL = 'Hide start and end';

function PublishedLineMap({ points, color }) {
  const target = useMemo(() => ({ bounds: getBounds(points) }), [points]);
  return (
    <MapPreview height={MAP_HEIGHT} target={target}>
      <LineLayer id="published-line" points={points} color={color} />
    </MapPreview>
  );
}

/**
 * Draws `createPublishedLine(points, { hidesEnds })`, the line that other people will see. When
 * `record.kind` is 'track', a toggle calls `onHidesEndsChange(hidesEnds)`.
 */
export function PublishedLinePreview({ record, points, hidesEnds, onHidesEndsChange }) {
  const hiddenLength = formatElevation(HIDDEN_END_LENGTH_M, useUnits());
  const publishedPoints = useMemo(
    () => createPublishedLine(points, { hidesEnds }),
    [points, hidesEnds],
  );
  const isTrack = record.kind === 'track';
  return (
    <View style={styles.preview}>
      {publishedPoints.length > 0 ? (
        <PublishedLineMap
          points={publishedPoints}
          color={isTrack ? colors.recording : colors.primary}
        />
      ) : (
        <Banner
          title="Nothing is left to show"
          message={`This track is too short to leave out ${hiddenLength} at each end. Turn off “${TOGGLE_LABEL}” to show all of it.`}
        />
      )}
      {isTrack && (
        <ListCard>
          <ListRow
            icon="shield-home-outline"
            title={TOGGLE_LABEL}
            subtitle={
              hidesEnds
                ? `The first and last ${hiddenLength} stay private.`
                : 'Others will see where you started and stopped.'
            }
            trailing={
              <Toggle label={TOGGLE_LABEL} value={hidesEnds} onChange={onHidesEndsChange} />
            }
          />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.md } });
