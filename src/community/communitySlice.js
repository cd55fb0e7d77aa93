import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectUserId } from '../account/accountSlice.js';
import { selectUnits } from '../core/settingsSlice.js';
import { createCriteria, matchesCriteria } from './feedFilter.js';

export const POST_SHEET_NAME = 'post';
const MAX_STORED_REPORT_COUNT = 200;

export const communitySlice = createSlice({
  name: 'community',
  initialState: {
    category: 'all',
    radiusId: 'local',
    // { criteria, center, posts, cursor, updatedAtMs, isStale }; `cursor` is null at the end.
    feed: null,
    // 'idle', 'loading', 'refreshing', 'loadingMore', 'unreachable' or 'failed'.
    feedStatus: 'idle',
    // The ids of the reports sent from this phone; the rules let no client read a report.
    reportIds: [],
  },
  reducers: {
    setCategory(state, { payload }) {
      state.category = payload;
    },
    setRadiusId(state, { payload }) {
      state.radiusId = payload;
    },
    setFeedStatus(state, { payload }) {
      state.feedStatus = payload;
    },
    setFeed(state, { payload }) {
      state.feed = payload;
    },
    appendPage({ feed }, { payload: { posts, cursor } }) {
      feed.posts.push(...posts);
      feed.cursor = cursor;
    },
    invalidateFeed({ feed }) {
      if (feed) feed.isStale = true;
    },
    replacePost({ feed }, { payload: post }) {
      const index = feed?.posts.findIndex(({ id }) => id === post.id) ?? -1;
      if (index >= 0) feed.posts[index] = post;
    },
    removePost({ feed }, { payload: postId }) {
      if (feed) feed.posts = feed.posts.filter(({ id }) => id !== postId);
    },
    addReportId(state, { payload }) {
      state.reportIds = [...state.reportIds, payload].slice(-MAX_STORED_REPORT_COUNT);
    },
    removeUserReportIds(state, { payload: userId }) {
      state.reportIds = state.reportIds.filter((reportId) => !reportId.endsWith(`_${userId}`));
    },
  },
  selectors: {
    selectCategory: (state) => state.category,
    selectRadiusId: (state) => state.radiusId,
    selectFeed: (state) => state.feed,
    selectFeedStatus: (state) => state.feedStatus,
    selectIsFeedBusy: (state) =>
      ['loading', 'refreshing', 'loadingMore'].includes(state.feedStatus),
    selectFeedPost: (state, postId) => state.feed?.posts.find(({ id }) => id === postId),
    selectHasReport: (state, reportId) => state.reportIds.includes(reportId),
  },
});

export const {
  setCategory,
  setRadiusId,
  setFeedStatus,
  setFeed,
  appendPage,
  invalidateFeed,
  replacePost,
  removePost,
  addReportId,
  removeUserReportIds,
} = communitySlice.actions;
export const {
  selectCategory,
  selectRadiusId,
  selectFeed,
  selectFeedStatus,
  selectIsFeedBusy,
  selectFeedPost,
  selectHasReport,
} = communitySlice.selectors;

export const selectCriteria = createSelector(
  [selectCategory, selectRadiusId, selectUnits, selectUserId],
  (category, radiusId, units, userId) => createCriteria({ category, radiusId }, units, userId),
);

/** Returns the loaded posts that match the filters, so the filters also work offline. */
export const selectVisiblePosts = createSelector([selectFeed, selectCriteria], (feed, criteria) =>
  feed ? feed.posts.filter((post) => matchesCriteria(post, criteria, feed.center)) : [],
);

export const selectIsFeedForCriteria = (state) =>
  shallowEqual(selectFeed(state)?.criteria, selectCriteria(state));

export const selectHasNextPage = (state) =>
  selectIsFeedForCriteria(state) && selectFeed(state).cursor !== null;
