import { CircleScreen } from './CircleScreen.js';

export const circleFeature = { screens: { Circle: { component: CircleScreen, tab: 'Circle' } } };
