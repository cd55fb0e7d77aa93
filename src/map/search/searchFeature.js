import { observeSignOut } from '../../account/observeSignOut.js';
import { closeSheet } from '../mapSlice.js';
import { PlaceMarker } from './components/PlaceMarker.js';
import { SearchBar, SearchChip } from './components/SearchBar.js';
import { PlaceSheet } from './PlaceSheet.js';
import { SearchSheet } from './SearchSheet.js';
import { clearRecentPlaces, searchSlice } from './searchSlice.js';

function clearSearch({ dispatch }) {
  dispatch(clearRecentPlaces());
  dispatch(closeSheet('place'));
}

export const searchFeature = {
  slices: [searchSlice],
  persistedState: [{ slice: searchSlice, formatVersion: 1, fields: ['recentPlaces'] }],
  createControllers: ({ store }) => ({
    searchCleanup: { start: () => observeSignOut(store, () => clearSearch(store)) },
  }),
  mapSheets: { search: { Component: SearchSheet }, place: { Component: PlaceSheet } },
  slots: { mapHeader: [SearchBar], mapChips: [SearchChip], mapLayers: [PlaceMarker] },
};
