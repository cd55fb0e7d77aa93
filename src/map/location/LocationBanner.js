import { useSelector } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectLocationProblem } from './locationSlice.js';

const PROBLEM_TEXTS = {
  denied: { title: 'Location is not allowed', instruction: 'Allow location for Headland' },
  servicesOff: { title: 'Location is turned off', instruction: 'Turn on location for this phone' },
  approximate: { title: 'Location is approximate', instruction: 'Turn on precise location' },
};

/** Explains why location is unusable and links to settings. `purpose` reads "to record a track". */
export function LocationBanner({ purpose, ...props }) {
  const { links } = useRuntime().platform;
  const texts = PROBLEM_TEXTS[useSelector(selectLocationProblem)];
  if (!texts) return null;
  return (
    <Banner
      icon="map-marker-off-outline"
      title={texts.title}
      message={`${texts.instruction} ${purpose}.`}
      actionLabel="Open settings"
      onAction={() => links.openSettings()}
      {...props}
    />
  );
}
