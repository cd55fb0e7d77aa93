import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { Dashboard } from './components/Dashboard.js';
import { PROBLEMS, ProblemState } from './components/ProblemState.js';
import { ScanResults } from './components/ScanResults.js';
import { StartState } from './components/StartState.js';
import { selectStatus } from './vehicleSlice.js';

function renderContent(status) {
  if (PROBLEMS[status]) return <ProblemState problem={PROBLEMS[status]} />;
  if (status === 'idle' || status === 'stopped') return <StartState />;
  if (status === 'scanning' || status === 'scanned') return <ScanResults />;
  return <Dashboard />;
}

export function VehicleScreen() {
  const { vehicle } = useRuntime();
  const status = useSelector(selectStatus);
  useLayoutEffect(() => vehicle.resumeConnection(), [vehicle]);
  return <Screen title="Vehicle">{renderContent(status)}</Screen>;
}
