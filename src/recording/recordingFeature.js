import { RecordButton } from './components/RecordButton.js';
import { RecordingBar } from './components/RecordingBar.js';
import { RecordingPanel } from './components/RecordingPanel.js';
import { RecordingLayer } from './layers/RecordingLayer.js';
import { recordingSlice, selectHasRecording } from './recordingSlice.js';
import { SaveRecordingSheet } from './SaveRecordingSheet.js';
import { createRecorder } from './services/recorder.js';

export const recordingFeature = {
  slices: [recordingSlice],
  createControllers: (runtime) => ({ recorder: createRecorder(runtime) }),
  mapPanels: [{ name: 'recording', selectIsActive: selectHasRecording, Component: RecordingPanel }],
  mapSheets: { saveRecording: { Component: SaveRecordingSheet } },
  slots: {
    mapAction: [RecordButton],
    mapLayers: [RecordingLayer],
    tabBarAccessories: [RecordingBar],
  },
};
