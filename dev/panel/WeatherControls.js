import { useState } from 'react';
import { Section, Select } from './fields.js';

const COMMON_OPTIONS = [
  ['normal', 'Normal'],
  ['failing', 'Server error'],
];

const SERVICES = [
  {
    name: 'weather',
    label: 'Forecast',
    resourceNames: ['forecasts', 'alerts'],
    options: [...COMMON_OPTIONS, ['alerts', 'Active alerts'], ['noCoverage', 'No coverage']],
  },
  {
    name: 'tides',
    label: 'Tides',
    resourceNames: ['tideStations', 'tideExtremes'],
    options: COMMON_OPTIONS,
  },
  {
    name: 'radar',
    label: 'Radar',
    resourceNames: ['radarFrames'],
    options: [...COMMON_OPTIONS, ['delayed', 'An hour late']],
  },
  { name: 'speedLimits', label: 'Speed limits', resourceNames: ['roads'], options: COMMON_OPTIONS },
];

/** Changes a fake's scenario and reloads its stored data, so that the change shows at once. */
function applyScenario({ services, weatherCache }, { name, resourceNames }, scenario) {
  services[name].scenario = scenario;
  for (const resource of resourceNames.map((resourceName) => weatherCache[resourceName])) {
    resource.listStoredKeys().forEach((key) => resource.reloadEntry(key));
  }
}

function ScenarioSelect({ runtime, service }) {
  const [scenario, setScenario] = useState(runtime.services[service.name].scenario);

  function handleChange(value) {
    setScenario(value);
    applyScenario(runtime, service, value);
  }

  return (
    <Select
      label={service.label}
      options={service.options}
      value={scenario}
      onChange={handleChange}
    />
  );
}

export function WeatherControls({ runtime }) {
  return (
    <Section title="Weather services">
      {SERVICES.map((service) => (
        <ScenarioSelect key={service.name} runtime={runtime} service={service} />
      ))}
    </Section>
  );
}
