import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../ui/AppText.js';
import { Card } from '../../ui/Card.js';
import { colors, spacing } from '../../ui/theme.js';
import { useReading } from '../hooks/useReading.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Three quarters of a circle of radius 62, open at the bottom.
const [VIEW_WIDTH, VIEW_HEIGHT] = [140, 122];
const ARC_PATH = 'M26.16 113.84A62 62 0 1 1 113.84 113.84';
const ARC_LENGTH = 1.5 * Math.PI * 62;
const ARC_PROPS = { d: ARC_PATH, fill: 'none', strokeWidth: 10, strokeLinecap: 'round' };
const SWEEP_DURATION_MS = 350;

export function DialGauge({ readingKey, maxValue, color }) {
  const { value, figure, unit, description } = useReading(readingKey);
  const isLive = value !== null;
  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.get()),
  }));

  useEffect(() => {
    const targetFraction = Math.min(1, (value ?? 0) / maxValue);
    fraction.set(
      withTiming(targetFraction, { duration: SWEEP_DURATION_MS, easing: Easing.linear }),
    );
  }, [fraction, value, maxValue]);

  return (
    <Card accessible aria-label={description} style={styles.card}>
      <View style={styles.dial}>
        <Svg viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} style={StyleSheet.absoluteFill}>
          <Path {...ARC_PROPS} stroke={colors.raised} />
          <AnimatedPath
            {...ARC_PROPS}
            stroke={isLive ? color : colors.raised}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        </Svg>
        <AppText
          variant="stat"
          color={isLive ? colors.text : colors.mutedText}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.figure}
        >
          {figure}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {unit}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingVertical: spacing.lg },
  dial: {
    width: '100%',
    maxWidth: 160,
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figure: { marginTop: spacing.xxl, fontSize: 28, lineHeight: 36 },
});
