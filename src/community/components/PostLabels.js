import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, fonts, spacing } from '../../ui/theme.js';
import { POST_TYPES } from '../postSchema.js';

const HIDDEN_LABEL = { label: 'Hidden', icon: 'eye-off-outline', color: colors.dangerText };

/** The post's type and, for its author, whether it is hidden. */
export function PostLabels({ post: { type, hidden } }) {
  const labels = hidden ? [POST_TYPES[type], HIDDEN_LABEL] : [POST_TYPES[type]];
  return (
    <Row gap={spacing.md} style={layoutStyles.wrap}>
      {labels.map(({ label, icon, color }) => (
        <Row key={label} gap={spacing.xs}>
          <Icon name={icon} size={16} color={color} />
          <AppText variant="secondary" color={color} style={styles.label}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { fontFamily: fonts.semiBold } });
