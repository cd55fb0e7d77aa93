import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';

export const restoreSlice = createAction('store/restoreSlice');

export function createStore(slices) {
  const reduceSlices = combineSlices(...slices);

  function reduceState(state, action) {
    if (!restoreSlice.match(action)) return reduceSlices(state, action);
    const { sliceName, fields } = action.payload;
    return { ...state, [sliceName]: { ...state[sliceName], ...fields } };
  }

  return configureStore({
    reducer: reduceState,
    // Both checks traverse the whole state on every action, and every GPS fix is an action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
