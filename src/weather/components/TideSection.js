import { Banner } from '../../ui/Banner.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { useUnits } from '../../ui/useUnits.js';
import { useNearestStation } from '../hooks/useNearestStation.js';
import { DataNotice } from './DataNotice.js';
import { StationTides, TIDE_CARD_HEIGHT } from './StationTides.js';

function MissingStation({ data, distance }) {
  if (data.status === 'loading') return <Skeleton height={TIDE_CARD_HEIGHT} />;
  if (!data.value) return <DataNotice data={data} subject="tides" />;
  return (
    <Banner
      tone="info"
      icon="waves"
      title="No tide station nearby"
      message={`The nearest is ${distance} from the map centre.`}
    />
  );
}

export function TideSection() {
  const { data, station, distanceM } = useNearestStation();
  const distance = formatDistance(distanceM, useUnits());
  return (
    <>
      <SectionHeader title="Tides" detail={station && `${station.name} · ${distance} away`} />
      {station ? (
        <StationTides station={station} />
      ) : (
        <MissingStation data={data} distance={distance} />
      )}
    </>
  );
}
