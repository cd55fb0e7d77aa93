import { CommunityScreen } from './CommunityScreen.js';
import { communitySlice, POST_SHEET_NAME } from './communitySlice.js';
import { PostMapSheet } from './components/PostMapSheet.js';
import { PostToCommunityButton } from './components/PostToCommunityButton.js';
import { OpenPostLayers } from './layers/PostLayers.js';
import { PhotoViewerScreen } from './PhotoViewerScreen.js';
import { PostDetailScreen } from './PostDetailScreen.js';
import { PostEditorScreen } from './PostEditorScreen.js';
import { createDraftStorage } from './services/draftStorage.js';
import { createFeedController } from './services/feedController.js';
import { createPostService } from './services/postService.js';

export const communityFeature = {
  slices: [communitySlice],
  persistedState: [{ slice: communitySlice, formatVersion: 1, fields: ['radiusId', 'reportIds'] }],
  createControllers: (runtime) => ({
    feed: createFeedController(runtime),
    postDrafts: createDraftStorage(runtime),
    posts: createPostService(runtime),
  }),
  screens: {
    Community: { component: CommunityScreen, tab: 'Community' },
    PostDetail: { component: PostDetailScreen, tab: 'Community' },
    PostEditor: { component: PostEditorScreen },
    PhotoViewer: { component: PhotoViewerScreen },
  },
  mapSheets: { [POST_SHEET_NAME]: { Component: PostMapSheet } },
  slots: { mapLayers: [OpenPostLayers], lineActions: [PostToCommunityButton] },
};
