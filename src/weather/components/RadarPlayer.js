import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { formatAge, formatClockTime } from '../../ui/formatTime.js';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, radii, shadows, sizes, spacing } from '../../ui/theme.js';
import { useRadar } from '../hooks/useRadar.js';
import { useRadarPlayback } from '../hooks/useRadarPlayback.js';
import { RadarLegend, RadarStatus } from './RadarStatus.js';

function PlaybackBar({ radar: { frames, frameIndex, isLive, nowMs } }) {
  const { isPlaying, togglePlayback, seekFrame } = useRadarPlayback(frames, frameIndex);
  const { timeMs } = frames[frameIndex];
  const time = formatClockTime(timeMs);
  return (
    <Row gap={spacing.xs} style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause radar' : 'Play radar'}
        onPress={togglePlayback}
      />
      <View style={layoutStyles.fill}>
        <View style={styles.legend}>
          <RadarLegend />
        </View>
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
          style={styles.slider}
          onValueChange={(value) => seekFrame(Math.round(value))}
        />
      </View>
      <View style={styles.time}>
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {time}
        </AppText>
        <AppText
          variant="caption"
          color={isLive ? undefined : colors.warning}
          maxFontSizeMultiplier={1.2}
        >
          {formatAge(timeMs, nowMs)}
        </AppText>
      </View>
    </Row>
  );
}

export function RadarPlayer() {
  const radar = useRadar();
  return (
    <>
      <RadarStatus isFloating radar={radar} />
      {radar.frames.length > 0 && <PlaybackBar radar={radar} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.button,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.bar,
    ...shadows.floating,
  },
  // The legend lies inside the slider's touch target, which keeps the bar one row high.
  legend: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs },
  slider: { height: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: spacing.md },
  time: { minWidth: 72, alignItems: 'flex-end' },
});
