import places from './map-data/places.json';
import ways from './map-data/ways.json';

export const island = { places, ways };
