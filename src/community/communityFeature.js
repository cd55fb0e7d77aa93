import { CommunityScreen } from './CommunityScreen.js';

export const communityFeature = {
  screens: { Community: { component: CommunityScreen, tab: 'Community' } },
};
