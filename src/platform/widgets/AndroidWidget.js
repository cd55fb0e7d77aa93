import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { colors, radii, spacing } from '../../ui/theme.js';

// The library calls these components as plain functions: no hooks, fragments or StyleSheet.

function Line({ text, style, maxLines = 1 }) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={style}
    />
  );
}

function StatColumns({ stats }) {
  return (
    <FlexWidget style={styles.stats}>
      {stats.map(({ label, value }) => (
        <FlexWidget key={label}>
          <Line text={value} style={styles.value} />
          <Line text={label} style={styles.caption} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

/** Draws the result of getWidgetContent. */
export function AndroidWidget({ content }) {
  const { url, accentColor, heading, title, message, stats, footnote } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={content.accessibilityLabel}
      style={styles.widget}
    >
      <FlexWidget style={styles.header}>
        <FlexWidget style={{ ...styles.dot, backgroundColor: accentColor }} />
        <Line text={heading} style={{ ...styles.heading, color: accentColor }} />
      </FlexWidget>
      <FlexWidget style={styles.body}>
        <Line text={title} style={styles.title} />
        {message !== '' && <Line text={message} maxLines={3} style={styles.caption} />}
        {stats.length > 0 && <StatColumns stats={stats} />}
      </FlexWidget>
      {footnote !== '' && <Line text={footnote} style={styles.caption} />}
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: 8, height: 8, marginRight: 6, borderRadius: 4 },
  heading: { fontSize: 13, fontWeight: '600' },
  body: { width: 'match_parent' },
  title: { fontSize: 20, fontWeight: '700', color: colors.text },
  stats: { flexDirection: 'row', flexGap: spacing.md, marginTop: spacing.xs },
  value: { fontSize: 14, fontWeight: '700', color: colors.text },
  caption: { fontSize: 12, color: colors.mutedText },
};
