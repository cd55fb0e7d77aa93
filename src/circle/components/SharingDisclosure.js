import { Banner } from '../../ui/Banner.js';

/** States what creating or joining a circle shares; `audience` names who receives it. */
export function SharingDisclosure({ audience }) {
  return (
    <Banner
      tone="success"
      icon="access-point"
      title="This starts sharing your location"
      message={`${audience} will see your position, speed and battery level. You can pause at any time.`}
    />
  );
}
