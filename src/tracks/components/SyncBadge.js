import { IconLabel } from '../../ui/IconLabel.js';
import { colors } from '../../ui/theme.js';

const BADGES = {
  local: { icon: 'cellphone', label: 'On this phone' },
  pending: { icon: 'cloud-clock-outline', label: 'Pending', color: colors.warning },
  synced: { icon: 'cloud-check-outline', label: 'Synced', iconColor: colors.success },
};

export function SyncBadge({ syncState }) {
  return <IconLabel {...BADGES[syncState]} />;
}
