import { createSlice } from '@reduxjs/toolkit';

const DEFAULT_CAMERA = { center: { lat: 39.5, lon: -98.35 }, zoom: 2.5, bearing: 0 };

/** The main map's camera and its stack of sheets. */
export const mapSlice = createSlice({
  name: 'map',
  initialState: {
    // The camera at rest. `center` is the centre of the area that no sheet covers.
    camera: DEFAULT_CAMERA,
    visibleBounds: null,
    liveBearing: 0,
    cameraTarget: null,
    isFollowingUser: true,
    sheets: [],
  },
  reducers: {
    setCamera(state, { payload: { center, zoom, bearing, bounds } }) {
      state.camera = { center, zoom, bearing };
      state.visibleBounds = bounds;
      state.liveBearing = Math.round(bearing);
    },
    setLiveBearing(state, { payload }) {
      state.liveBearing = Math.round(payload);
    },
    /** The payload is `{ bounds }` or `{ center, zoom? }`. */
    moveCamera(state, { payload }) {
      state.cameraTarget = payload;
      state.isFollowingUser = false;
    },
    resetBearing(state) {
      state.cameraTarget = { bearing: 0 };
    },
    /** Updates `camera` at once, because a map that is hidden may never report the move. */
    centerOnUser(state, { payload }) {
      state.cameraTarget = payload;
      // The bounds of a distant zoom would cover millions of tiles at the new one.
      if (payload.zoom > state.camera.zoom) state.visibleBounds = null;
      Object.assign(state.camera, payload);
    },
    setIsFollowingUser(state, { payload }) {
      state.isFollowingUser = payload;
    },
    /** Puts `{ name, params? }` on top of the stack; only the top sheet is shown. */
    openSheet(state, { payload }) {
      state.sheets = [...state.sheets.filter(({ name }) => name !== payload.name), payload];
    },
    closeSheet(state, { payload: sheetName }) {
      state.sheets = state.sheets.filter(({ name }) => name !== sheetName);
    },
    closeAllSheets(state) {
      state.sheets = [];
    },
  },
  selectors: {
    selectCamera: (state) => state.camera,
    selectMapCenter: (state) => state.camera.center,
    selectVisibleBounds: (state) => state.visibleBounds,
    selectLiveBearing: (state) => state.liveBearing,
    selectCameraTarget: (state) => state.cameraTarget,
    selectIsFollowingUser: (state) => state.isFollowingUser,
    selectTopSheet: (state) => state.sheets.at(-1) ?? null,
    selectIsSheetOpen: (state, sheetName) => state.sheets.some(({ name }) => name === sheetName),
  },
});

export const {
  setCamera,
  setLiveBearing,
  moveCamera,
  resetBearing,
  centerOnUser,
  setIsFollowingUser,
  openSheet,
  closeSheet,
  closeAllSheets,
} = mapSlice.actions;
export const {
  selectCamera,
  selectMapCenter,
  selectVisibleBounds,
  selectLiveBearing,
  selectCameraTarget,
  selectIsFollowingUser,
  selectTopSheet,
  selectIsSheetOpen,
} = mapSlice.selectors;
