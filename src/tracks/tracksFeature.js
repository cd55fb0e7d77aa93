import { librarySlice } from './librarySlice.js';
import { createLibrary } from './services/library.js';
import { TrackDetailScreen } from './TrackDetailScreen.js';
import { TracksScreen } from './TracksScreen.js';

export const tracksFeature = {
  slices: [librarySlice],
  createControllers: (runtime) => ({ library: createLibrary(runtime) }),
  screens: {
    Tracks: { component: TracksScreen, tab: 'Tracks' },
    TrackDetail: { component: TrackDetailScreen },
  },
};
