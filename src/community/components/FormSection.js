import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { FieldError } from '../../ui/TextField.js';
import { colors, spacing } from '../../ui/theme.js';

/** The label, hint and error of a field that is not a text input. */
export function FormSection({ label, hint, error, children }) {
  return (
    <View style={styles.section}>
      <Row style={layoutStyles.spread}>
        <AppText role="heading" variant="label" color={colors.mutedText}>
          {label}
        </AppText>
        <AppText variant="caption" style={layoutStyles.shrink}>
          {hint}
        </AppText>
      </Row>
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
