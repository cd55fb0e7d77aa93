import { IconLabel } from '../../ui/IconLabel.js';
import { colors } from '../../ui/theme.js';

const LOW_BATTERY_PERCENT = 20;

function getIconName(percent) {
  const step = Math.max(10, Math.round(percent / 10) * 10);
  return step === 100 ? 'battery' : `battery-${step}`;
}

export function BatteryLevel({ percent }) {
  if (percent === null) return null;
  return (
    <IconLabel
      icon={getIconName(percent)}
      label={`${Math.round(percent)}%`}
      color={percent <= LOW_BATTERY_PERCENT ? colors.warning : colors.mutedText}
    />
  );
}
