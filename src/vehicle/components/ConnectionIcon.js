import { ActivityIndicator } from 'react-native';
import { Icon } from '../../ui/Icon.js';
import { colors } from '../../ui/theme.js';

/** Shows a `summary` of useConnectionSummary. */
export function ConnectionIcon({ summary: { isBusy, icon, color } }) {
  return isBusy ? (
    <ActivityIndicator aria-hidden size="small" color={colors.primaryText} />
  ) : (
    <Icon name={icon} size={24} color={color} />
  );
}
