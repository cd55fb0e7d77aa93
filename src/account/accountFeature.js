import { accountSlice } from './accountSlice.js';
import { createAccountController } from './services/accountController.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export const accountFeature = {
  slices: [accountSlice],
  persistedState: [{ slice: accountSlice, formatVersion: 1, fields: ['user', 'hasEntered'] }],
  createControllers: (runtime) => ({ account: createAccountController(runtime) }),
  screens: { Welcome: { component: WelcomeScreen } },
};
