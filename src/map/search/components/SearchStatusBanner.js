import { Banner } from '../../../ui/Banner.js';

const LOCAL_SEARCH_MESSAGE =
  'You can still find coordinates and your tracks, routes and waypoints.';

const BANNERS = {
  offline: { icon: 'cloud-off-outline', title: 'Offline — place search needs a connection' },
  unconfigured: { tone: 'info', icon: 'information-outline', title: 'Place search is not set up' },
  failed: { title: 'Place search did not answer', actionLabel: 'Retry' },
};

/** Explains a `status` of usePlaceSearch in which no places can be found. */
export function SearchStatusBanner({ status, onRetry }) {
  if (!BANNERS[status]) return null;
  return (
    <Banner
      {...BANNERS[status]}
      message={LOCAL_SEARCH_MESSAGE}
      onAction={status === 'failed' ? onRetry : undefined}
    />
  );
}
