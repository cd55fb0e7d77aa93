import { createPhotonSearchService } from './photonSearchService.js';

const NEAR = { lat: 47.74996, lon: -123.41597 };

function createFeature(properties, coordinates = [-121.76, 46.85]) {
  return { geometry: { type: 'Point', coordinates }, properties };
}

function searchWithBody(body) {
  const service = createPhotonSearchService({
    baseUrl: 'test://photon',
    requestHttp: async () => ({ body }),
  });
  return service.searchPlaces('query', { near: NEAR });
}

const searchWithFeatures = (...features) => searchWithBody({ features });

test('sends the encoded query, a rounded position and the signal', async () => {
  const requestHttp = jest.fn(async () => ({ body: { features: [] } }));
  const { signal } = new AbortController();

  await createPhotonSearchService({ baseUrl: 'test://photon', requestHttp }).searchPlaces('a&b=ü', {
    near: NEAR,
    signal,
  });

  expect(requestHttp).toHaveBeenCalledWith(
    'test://photon/api?q=a%26b%3D%C3%BC&limit=12&lat=47.75&lon=-123.42&lang=en',
    expect.objectContaining({ signal }),
  );
});

test('maps a feature to a place', async () => {
  const feature = createFeature({
    name: 'Mount Rainier',
    osm_key: 'natural',
    osm_value: 'volcano',
    county: 'Pierce County',
    state: 'Washington',
    country: 'United States',
  });

  expect(await searchWithFeatures(feature)).toEqual([
    {
      name: 'Mount Rainier',
      kind: 'volcano',
      region: 'Pierce County, Washington',
      lat: 46.85,
      lon: -121.76,
    },
  ]);
});

test('names a plain address by its number and street', async () => {
  const [place] = await searchWithFeatures(
    createFeature({ housenumber: '8', street: 'Elm Street' }),
  );

  expect(place).toMatchObject({ name: '8 Elm Street', kind: 'address' });
});

test('reorders an extent into bounds', async () => {
  const [place] = await searchWithFeatures(createFeature({ name: 'Park', extent: [1, 4, 3, 2] }));

  expect(place.bounds).toEqual([1, 2, 3, 4]);
});

test('merges the ways of one road, but not two lakes of one name', async () => {
  const road = { name: 'Elm Street', type: 'street', osm_key: 'highway', osm_value: 'secondary' };
  const lake = { name: 'Mirror Lake', osm_key: 'water', osm_value: 'lake' };

  const places = await searchWithFeatures(
    createFeature(road, [1, 1]),
    createFeature(road, [1.01, 1]),
    createFeature(lake, [2, 2]),
    createFeature(lake, [3, 3]),
  );

  expect(places.map(({ kind }) => kind)).toEqual(['road', 'lake', 'lake']);
});

test('drops features without a name or a valid position', async () => {
  const features = [createFeature({}), createFeature({ name: 'A' }, [0, 95]), { geometry: null }];

  expect(await searchWithFeatures(...features)).toEqual([]);
});

test('rejects a body that is not a feature collection', async () => {
  await expect(searchWithBody({ message: 'error' })).rejects.toMatchObject({ reason: 'malformed' });
});
