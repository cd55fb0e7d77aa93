import { AppText } from '../../ui/AppText.js';
import { colors } from '../../ui/theme.js';

export function MapAttribution() {
  return (
    <AppText variant="caption" color={colors.darkText}>
      USGS
    </AppText>
  );
}
