import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MapAttribution } from '../../map/catalog/MapAttribution.js';
import { MapCanvas } from '../../map/components/MapCanvas.js';
import { MapSheet } from '../../map/components/MapSheet.js';
import { SheetLayout } from '../../map/components/SheetLayout.js';
import { CursorMarker } from '../../map/layers/CursorMarker.js';
import { LineLayer } from '../../map/layers/LineLayer.js';
import { AppText } from '../../ui/AppText.js';
import { ElevationProfile } from '../../ui/ElevationProfile.js';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { colors, spacing } from '../../ui/theme.js';
import { LineStats } from './LineStats.js';

const MAX_SHEET_HEIGHT = 480;
const MAX_SHEET_RATIO = 0.64;
const PROFILE_HEIGHT = 120;

/**
 * A line on a full-screen map, with its statistics and profile in a sheet. `line` has `name`,
 * `kind`, `bounds` and the statistics; `points` is undefined while they load. `subtitle` and
 * `headerAction` are elements, `errorBanner` replaces the profile, and `children` follow it.
 */
export function LineDetailView({ line, points, subtitle, headerAction, errorBanner, children }) {
  const navigation = useNavigation();
  const { height } = useSafeAreaFrame();
  const [cursorPosition, setCursorPosition] = useState(null);
  const [west, south, east, north] = line.bounds;
  const target = useMemo(
    () => ({ bounds: [west, south, east, north] }),
    [west, south, east, north],
  );
  const isTrack = line.kind === 'track';
  const lineColor = isTrack ? colors.recording : colors.primary;
  const isSmallPhone = height * MAX_SHEET_RATIO < MAX_SHEET_HEIGHT;

  const renderMap = (paddings) => (
    <MapCanvas {...paddings} target={target}>
      {points && <LineLayer id="detail" points={points} color={lineColor} />}
      <CursorMarker position={cursorPosition} color={lineColor} />
    </MapCanvas>
  );

  const controls = (
    <>
      <Row style={styles.controls}>
        <IconButton
          variant="map"
          icon="arrow-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        {headerAction}
      </Row>
      <Row style={styles.controls}>
        <MapAttribution />
      </Row>
    </>
  );

  return (
    <SheetLayout renderMap={renderMap} controls={controls}>
      <MapSheet maxHeightRatio={Math.min(MAX_SHEET_RATIO, MAX_SHEET_HEIGHT / height)}>
        <View style={styles.heading}>
          <AppText role="heading" variant="sheetTitle">
            {line.name}
          </AppText>
          {subtitle}
        </View>
        <LineStats line={line} />
        {points ? (
          <ElevationProfile
            points={points}
            height={isSmallPhone ? 56 : 84}
            color={isTrack ? colors.recording : colors.primaryText}
            onCursorChange={setCursorPosition}
          />
        ) : (
          (errorBanner ?? <Skeleton height={PROFILE_HEIGHT} />)
        )}
        {children}
      </MapSheet>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  controls: { ...layoutStyles.spread, pointerEvents: 'box-none' },
  heading: { gap: spacing.xs },
});
