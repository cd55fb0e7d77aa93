import { StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { layoutStyles, Row } from './Row.js';
import { fonts, spacing } from './theme.js';

export function SectionHeader({ title, detail }) {
  return (
    <Row style={[layoutStyles.spread, styles.header]}>
      <AppText role="heading" variant="secondary" style={styles.text}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="secondary" numberOfLines={1} style={[styles.text, layoutStyles.shrink]}>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: 2 },
  text: { fontFamily: fonts.semiBold },
});
