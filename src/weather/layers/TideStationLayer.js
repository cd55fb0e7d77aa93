import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { moveCamera, openSheet } from '../../map/mapSlice.js';
import { useTideStations } from '../hooks/useTideStations.js';
import { createStationGroups, createStationSource } from './stationGroups.js';

export function TideStationLayer({ opacity }) {
  const dispatch = useDispatch();
  const { value: stations } = useTideStations();
  const source = useMemo(() => createStationSource(stations ?? []), [stations]);
  const { shapes, labels } = useMemo(() => createStationGroups(source, opacity), [source, opacity]);
  const openStation = useCallback(
    ({ id }) => {
      const station = stations.find((other) => other.id === id);
      dispatch(moveCamera({ center: { lat: station.lat, lon: station.lon } }));
      dispatch(openSheet({ name: 'tideStation', params: { station } }));
    },
    [dispatch, stations],
  );
  if (!stations) return null;
  return (
    <>
      <LayerGroup group={shapes} onPress={openStation} />
      <LayerGroup group={labels} />
    </>
  );
}
