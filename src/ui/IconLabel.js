import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Row.js';
import { colors } from './theme.js';

/** A small icon before a line of secondary text. */
export function IconLabel({
  icon,
  label,
  color = colors.mutedText,
  iconColor = color,
  numberOfLines,
  style,
}) {
  return (
    <Row gap={6} style={style}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={numberOfLines}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Row>
  );
}
