import { useDispatch } from 'react-redux';
import { setUnits } from '../core/settingsSlice.js';
import { ListCard } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Slot } from '../ui/Slot.js';
import { useUnits } from '../ui/useUnits.js';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function SettingsScreen() {
  const { navigator, platform } = useRuntime();
  const dispatch = useDispatch();
  const units = useUnits();
  return (
    <Screen title="Settings" isTabRoot>
      <Slot name="settingsHeader" />
      <SectionHeader title="Units" detail={units === 'metric' ? 'km · m · °C' : 'mi · ft · °F'} />
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => dispatch(setUnits(value))}
      />
      <Slot name="settingsSections" />
      <Slot name="settingsFooter" />
      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          icon="information-outline"
          title="About Headland"
          subtitle={`Version ${platform.device.appVersion} · Privacy, credits and licences`}
          onPress={() => navigator.openScreen('About')}
        />
      </ListCard>
    </Screen>
  );
}
