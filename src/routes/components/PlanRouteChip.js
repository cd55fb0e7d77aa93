import { Chip } from '../../ui/Chip.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { openPlanner } from '../openPlanner.js';

export function PlanRouteChip({ hasPanel }) {
  const runtime = useRuntime();
  return (
    <Chip
      isFloating
      icon="vector-polyline"
      aria-label="Plan route"
      label={hasPanel ? 'Plan' : 'Plan route'}
      onPress={() => openPlanner(runtime)}
    />
  );
}
