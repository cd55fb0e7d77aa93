import { PlaceMarker } from './components/PlaceMarker.js';
import { SearchBar, SearchChip } from './components/SearchBar.js';
import { PlaceSheet } from './PlaceSheet.js';
import { SearchSheet } from './SearchSheet.js';
import { searchSlice } from './searchSlice.js';

export const searchFeature = {
  slices: [searchSlice],
  persistedState: [{ slice: searchSlice, formatVersion: 1, fields: ['recentPlaces'] }],
  mapSheets: { search: { Component: SearchSheet }, place: { Component: PlaceSheet } },
  slots: { mapHeader: [SearchBar], mapChips: [SearchChip], mapLayers: [PlaceMarker] },
};
