import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { layoutStyles } from './Row.js';
import { colors, radii, spacing } from './theme.js';

const CONTOUR_PATHS = [
  'M110 26c26-3 52 12 54 38s-14 46-42 50-58-4-62-32 20-52 50-56z',
  'M108 13c38-5 74 16 76 50s-20 60-60 64-80-4-84-42 28-67 68-72z',
  'M106 2c52-6 98 18 100 60s-28 72-80 76-104-2-108-50S54 8 106 2z',
];

/** An illustrated explanation. `children` are its actions. */
export function EmptyState({ icon, iconColor = colors.primaryText, title, message, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.illustration}>
        <Svg width={224} height={140} style={StyleSheet.absoluteFill}>
          {CONTOUR_PATHS.map((path, index) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={colors.inactive}
              strokeWidth={1.5}
              strokeOpacity={0.9 - index * 0.3}
            />
          ))}
        </Svg>
        <View style={styles.badge}>
          <Icon name={icon} size={36} color={iconColor} />
        </View>
      </View>
      {Boolean(title) && (
        <AppText role="heading" variant="sheetTitle" style={layoutStyles.centeredText}>
          {title}
        </AppText>
      )}
      <AppText color={colors.mutedText} style={layoutStyles.centeredText}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ErrorState({ title = 'Something went wrong', message, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor={colors.warning}
      title={title}
      message={message}
    >
      <Button variant="secondary" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: {
    width: 224,
    height: 140,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
