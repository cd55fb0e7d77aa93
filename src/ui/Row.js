import { StyleSheet, View } from 'react-native';
import { spacing } from './theme.js';

/** Lays children out horizontally, centred on the cross axis. */
export function Row({ gap = spacing.sm, style, ...props }) {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centeredText: { textAlign: 'center' },
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
