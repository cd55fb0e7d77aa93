import { createSelector, createSlice } from '@reduxjs/toolkit';

const findOverlay = (state, overlayId) => state.overlays.find(({ id }) => id === overlayId);
const getBaseMapId = (state) => state.baseMap ?? 'topo';

export const layersSlice = createSlice({
  name: 'layers',
  initialState: {
    // Null until the user or the first position chooses one.
    baseMap: null,
    // The overlays that are on: { id, opacity }, with opacity in [0, 1].
    overlays: [],
    // The opacity at which each overlay was last turned off.
    previousOpacityById: {},
  },
  reducers: {
    setBaseMap(state, { payload: baseMapId }) {
      state.baseMap = baseMapId;
    },
    /** The payload is the overlay's catalog entry. An overlay that is on keeps its opacity. */
    showOverlay(state, { payload: { id, defaultOpacity } }) {
      if (findOverlay(state, id)) return;
      // A previous opacity of 0 would make the switch appear to do nothing.
      state.overlays.push({ id, opacity: state.previousOpacityById[id] || defaultOpacity });
    },
    hideOverlay(state, { payload: overlayId }) {
      const overlay = findOverlay(state, overlayId);
      if (!overlay) return;
      state.previousOpacityById[overlayId] = overlay.opacity;
      state.overlays = state.overlays.filter(({ id }) => id !== overlayId);
    },
    setOverlayOpacity(state, { payload: { id, opacity } }) {
      const overlay = findOverlay(state, id);
      if (overlay) overlay.opacity = opacity;
    },
  },
  selectors: {
    selectBaseMapId: getBaseMapId,
    selectHasChosenBaseMap: (state) => state.baseMap !== null,
    /** Returns null when the overlay is off. */
    selectOverlayOpacity: (state, overlayId) => findOverlay(state, overlayId)?.opacity ?? null,
    /** Returns the id of the base map, then those of the overlays that are on. */
    selectActiveLayerIds: createSelector(
      [getBaseMapId, (state) => state.overlays],
      (baseMapId, overlays) => [baseMapId, ...overlays.map(({ id }) => id)],
    ),
  },
});

export const { setBaseMap, showOverlay, hideOverlay, setOverlayOpacity } = layersSlice.actions;
export const {
  selectBaseMapId,
  selectHasChosenBaseMap,
  selectOverlayOpacity,
  selectActiveLayerIds,
} = layersSlice.selectors;
