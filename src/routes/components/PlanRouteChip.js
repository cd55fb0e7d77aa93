import { Chip } from '../../ui/Chip.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { openPlanner } from '../openPlanner.js';

export function PlanRouteChip({ hasPanel }) {
  const runtime = useRuntime();
  return (
    <Chip
      isFloating
      isIconOnly={hasPanel}
      icon="vector-polyline"
      label="Plan route"
      onPress={() => openPlanner(runtime)}
    />
  );
}
