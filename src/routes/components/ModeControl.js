import { useSelector } from 'react-redux';
import { IconLabel } from '../../ui/IconLabel.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { selectRoutingProblem } from '../services/legResolver.js';

const PROBLEM_TEXTS = {
  offline: { icon: 'cloud-off-outline', label: 'Offline — new legs are straight lines' },
  unconfigured: {
    icon: 'information-outline',
    label: 'No routing server is set up — legs are straight lines',
  },
};

/** Trails, Roads or Straight; says why when only Straight is available. */
export function ModeControl({ label, mode, onChange }) {
  const { services } = useRuntime();
  const problem = useSelector((state) => selectRoutingProblem(state, services));
  const options = [
    { value: 'trails', label: 'Trails', disabled: problem !== null },
    { value: 'roads', label: 'Roads', disabled: problem !== null },
    { value: 'straight', label: 'Straight' },
  ];
  return (
    <>
      <SegmentedControl label={label} options={options} value={mode} onChange={onChange} />
      {problem && <IconLabel {...PROBLEM_TEXTS[problem]} />}
    </>
  );
}
