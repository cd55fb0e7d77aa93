import { useSelector } from 'react-redux';
import { showOnMap } from '../../map/showOnMap.js';
import { AccessoryBar } from '../../ui/AccessoryBar.js';
import { AppText } from '../../ui/AppText.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { describeRouteDirection } from '../describeRouteDirection.js';
import { selectFollowStatus, selectSession } from '../followSlice.js';

function selectLabel(state, units) {
  const status = selectFollowStatus(state);
  if (!status) return null;
  const { name } = selectSession(state);
  if (status.hasArrived) return `Arrived · ${name}`;
  if (status.isOffRoute && status.position) return describeRouteDirection(status, units);
  return `${formatDistance(status.remainingDistanceM, units)} to go · ${name}`;
}

/** The slim bar that other tabs show during Follow. It also carries the off-route warning. */
export function FollowBar() {
  const runtime = useRuntime();
  const units = useUnits();
  const label = useSelector((state) => selectLabel(state, units));
  const isOffRoute = useSelector((state) => selectFollowStatus(state)?.isOffRoute);
  if (!label) return null;
  const color = isOffRoute ? colors.darkText : colors.text;
  return (
    <AccessoryBar isWarning={isOffRoute} onPress={() => showOnMap(runtime)}>
      <Icon
        name={isOffRoute ? 'alert' : 'navigation'}
        size={16}
        color={isOffRoute ? color : colors.primaryText}
      />
      <AppText variant="label" color={color} numberOfLines={1} style={layoutStyles.fill}>
        {label}
      </AppText>
    </AccessoryBar>
  );
}
