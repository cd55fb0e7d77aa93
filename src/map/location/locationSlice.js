import { createSlice } from '@reduxjs/toolkit';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    // `level` is 'undetermined', 'denied', 'whileInUse' or 'always'.
    permission: { level: 'undetermined', isPrecise: true, areServicesEnabled: true },
    // The latest valid fix: { lat, lon, accuracy, speed, course, t }. Unknown values are null.
    position: null,
    heading: null,
    // What the user last tried to do without usable location, such as "to record a track".
    blockedPurpose: null,
  },
  reducers: {
    setPermission(state, { payload }) {
      Object.assign(state.permission, payload);
    },
    setPosition(state, { payload }) {
      state.position = payload;
    },
    setBlockedPurpose(state, { payload }) {
      state.blockedPurpose = payload;
    },
    setHeading(state, { payload }) {
      state.heading = payload;
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectPosition: (state) => state.position,
    selectBlockedPurpose: (state) => state.blockedPurpose,
    selectHeading: (state) => state.heading,
    selectCanUseBackground: (state) => state.permission.level === 'always',
    /** Returns 'undetermined', 'servicesOff', 'denied', 'approximate' or null. */
    selectLocationProblem({ permission: { level, isPrecise, areServicesEnabled } }) {
      if (!areServicesEnabled) return 'servicesOff';
      if (level === 'undetermined' || level === 'denied') return level;
      return isPrecise ? null : 'approximate';
    },
  },
});

export const { setPermission, setPosition, setHeading, setBlockedPurpose } = locationSlice.actions;
export const {
  selectPermission,
  selectPosition,
  selectHeading,
  selectBlockedPurpose,
  selectCanUseBackground,
  selectLocationProblem,
} = locationSlice.selectors;
