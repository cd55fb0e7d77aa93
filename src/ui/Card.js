import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

export function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with a hairline between them. */
export function ListCard({ children }) {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
});
