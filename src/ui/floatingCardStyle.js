import { colors, radii, shadows } from './theme.js';

/** The surface of a notice, legend or strip over the map. */
export const floatingCardStyle = {
  borderRadius: radii.card,
  backgroundColor: colors.bar,
  ...shadows.floating,
};
