import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, fonts, radii, shadows, spacing } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { getWidgetContent } from '../widgetContent.js';

const WIDGET_SIZE = 158;

const hasEqualContent = (a, b) => a.accessibilityLabel === b.accessibilityLabel;

// A widget has a fixed size, so its text does not follow the system's text size.
function Line(props) {
  return <AppText variant="caption" numberOfLines={1} allowFontScaling={false} {...props} />;
}

/** The small widget with its current content. */
export function WidgetPreview() {
  const nowMs = useNow(10_000);
  const content = useSelector((state) => getWidgetContent(state, nowMs), hasEqualContent);
  const { accentColor, heading, title, message, stats, footnote } = content;
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${content.accessibilityLabel}`}
      style={styles.widget}
    >
      <Row gap={6} style={styles.header}>
        <View style={[styles.dot, { backgroundColor: accentColor }]} />
        <Line variant="secondary" color={accentColor} style={[styles.heading, layoutStyles.shrink]}>
          {heading}
        </Line>
      </Row>
      <Line variant="sheetTitle">{title}</Line>
      {message !== '' && <Line numberOfLines={3}>{message}</Line>}
      {stats.length > 0 && (
        <Row gap={spacing.md}>
          {stats.map(({ label, value }) => (
            <View key={label}>
              <Line variant="label">{value}</Line>
              <Line>{label}</Line>
            </View>
          ))}
        </Row>
      )}
      {footnote !== '' && <Line>{footnote}</Line>}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: WIDGET_SIZE,
    height: WIDGET_SIZE,
    gap: 2,
    padding: 14,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    ...shadows.floating,
  },
  header: { marginBottom: 'auto' },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  heading: { fontFamily: fonts.semiBold },
});
