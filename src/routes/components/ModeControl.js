import { useSelector } from 'react-redux';
import { IconLabel } from '../../ui/IconLabel.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { getRoutingObstacle } from '../services/legResolver.js';

const OBSTACLE_TEXTS = {
  offline: { icon: 'cloud-off-outline', label: 'Offline — new legs are straight lines' },
  unconfigured: {
    icon: 'information-outline',
    label: 'No routing server is set up — legs are straight lines',
  },
};

/** Trails, Roads or Straight; says why when only Straight is available. */
export function ModeControl({ label, mode, onChange }) {
  const { services } = useRuntime();
  const obstacle = useSelector((state) => getRoutingObstacle(state, services));
  const options = [
    { value: 'trails', label: 'Trails', disabled: obstacle !== null },
    { value: 'roads', label: 'Roads', disabled: obstacle !== null },
    { value: 'straight', label: 'Straight' },
  ];
  return (
    <>
      <SegmentedControl label={label} options={options} value={mode} onChange={onChange} />
      {obstacle && <IconLabel {...OBSTACLE_TEXTS[obstacle]} />}
    </>
  );
}
