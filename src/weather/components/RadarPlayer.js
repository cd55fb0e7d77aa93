import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { floatingCardStyle } from '../../ui/floatingCardStyle.js';
import { formatAge, formatClockTime } from '../../ui/formatTime.js';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { useRadar } from '../hooks/useRadar.js';
import { useRadarPlayback } from '../hooks/useRadarPlayback.js';
import { RadarLegend, RadarStatus } from './RadarStatus.js';

/** `showsStatus` puts the radar's status in place of the legend and the frame's age. */
function PlaybackBar({ radar, showsStatus }) {
  const { frames, frameIndex, isLive, nowMs } = radar;
  const { isPlaying, togglePlayback, seekFrame } = useRadarPlayback(frames, frameIndex);
  const { timeMs } = frames[frameIndex];
  const time = formatClockTime(timeMs);
  return (
    <View style={styles.bar}>
      <Row gap={spacing.xs} style={showsStatus && styles.controlsAboveStatus}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause radar' : 'Play radar'}
          onPress={togglePlayback}
        />
        <View style={layoutStyles.fill}>
          {!showsStatus && (
            <View style={styles.legend}>
              <RadarLegend />
            </View>
          )}
          <NativeSlider
            aria-label="Radar time"
            aria-valuetext={time}
            tapToSeek
            maximumValue={Math.max(1, frames.length - 1)}
            disabled={frames.length === 1}
            step={1}
            value={frameIndex}
            minimumTrackTintColor={isLive ? colors.primary : colors.mutedText}
            maximumTrackTintColor={colors.inactive}
            thumbTintColor={colors.text}
            style={[styles.slider, !showsStatus && styles.sliderAboveLegend]}
            onValueChange={(value) => seekFrame(Math.round(value))}
          />
        </View>
        <View style={styles.time}>
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            {time}
          </AppText>
          {!showsStatus && (
            <AppText
              variant="caption"
              color={isLive ? undefined : colors.warning}
              maxFontSizeMultiplier={1.2}
            >
              {formatAge(timeMs, nowMs)}
            </AppText>
          )}
        </View>
      </Row>
      {showsStatus && (
        <View style={styles.status}>
          <RadarStatus radar={radar} />
        </View>
      )}
    </View>
  );
}

export function RadarPlayer() {
  const radar = useRadar();
  const hasFrames = radar.frames.length > 0;
  // Grey radar needs no legend. A failure keeps its own row, for the Retry button.
  const isStatusInBar = hasFrames && !radar.isLive && radar.data.status !== 'failed';
  return (
    <>
      {!isStatusInBar && <RadarStatus isFloating radar={radar} />}
      {hasFrames && <PlaybackBar radar={radar} showsStatus={isStatusInBar} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    ...floatingCardStyle,
  },
  // The legend and the status overlap the controls' touch targets, which keeps the bar slim.
  legend: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs },
  sliderAboveLegend: { marginTop: -spacing.xs, marginBottom: spacing.md },
  controlsAboveStatus: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  status: { paddingLeft: 14, paddingBottom: 6, pointerEvents: 'none' },
  slider: { height: sizes.touchTarget },
  time: { minWidth: 72, alignItems: 'flex-end' },
});
