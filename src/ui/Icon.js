import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from './theme.js';

/** A decorative Material Design icon; the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = colors.text, style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
