import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_DRAFT } from './draft.js';

const MAX_UNDO_COUNT = 100;
const NO_SELECTION = { selectedStopIndex: null, cursorPosition: null };

export const plannerSlice = createSlice({
  name: 'planner',
  initialState: {
    draft: EMPTY_DRAFT,
    undoStack: [],
    // The mode of new legs while routing is available.
    preferredMode: 'trails',
    ...NO_SELECTION,
  },
  reducers: {
    /** Stores a user's edit, which can be undone. */
    commitDraft(state, { payload: draft }) {
      state.undoStack.push(state.draft);
      if (state.undoStack.length > MAX_UNDO_COUNT) state.undoStack.shift();
      Object.assign(state, { draft }, NO_SELECTION);
    },
    /** Stores a routing or terrain result, which is not an undo step. */
    updateDraft(state, { payload: draft }) {
      state.draft = draft;
    },
    resetDraft(state, { payload: draft }) {
      Object.assign(state, { draft, undoStack: [] }, NO_SELECTION);
    },
    undoEdit(state) {
      if (state.undoStack.length === 0) return;
      Object.assign(state, { draft: state.undoStack.pop() }, NO_SELECTION);
    },
    setPreferredMode(state, { payload }) {
      state.preferredMode = payload;
    },
    setSelectedStopIndex(state, { payload }) {
      state.selectedStopIndex = payload;
    },
    setCursorPosition(state, { payload }) {
      state.cursorPosition = payload;
    },
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectCanUndo: (state) => state.undoStack.length > 0,
    selectPreferredMode: (state) => state.preferredMode,
    selectSelectedStopIndex: (state) => state.selectedStopIndex,
    selectCursorPosition: (state) => state.cursorPosition,
  },
});

export const {
  commitDraft,
  updateDraft,
  resetDraft,
  undoEdit,
  setPreferredMode,
  setSelectedStopIndex,
  setCursorPosition,
} = plannerSlice.actions;
export const {
  selectDraft,
  selectCanUndo,
  selectPreferredMode,
  selectSelectedStopIndex,
  selectCursorPosition,
} = plannerSlice.selectors;
