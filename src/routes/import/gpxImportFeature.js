import { ImportButton } from './components/ImportButton.js';

export const gpxImportFeature = { slots: { tracksHeaderActions: [ImportButton] } };
