import { accountSlice, PERSISTED_ACCOUNT_STATE } from './accountSlice.js';
import { AccountActions } from './components/AccountActions.js';
import { AccountCard } from './components/AccountCard.js';
import { createAccountController } from './services/accountController.js';
import { createProfileController } from './services/profileController.js';
import { SignInScreen } from './SignInScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export const accountFeature = {
  slices: [accountSlice],
  persistedState: [PERSISTED_ACCOUNT_STATE],
  createControllers: (runtime) => ({
    account: createAccountController(runtime),
    profile: createProfileController(runtime),
  }),
  screens: { Welcome: { component: WelcomeScreen }, SignIn: { component: SignInScreen } },
  slots: { settingsHeader: [AccountCard], settingsFooter: [AccountActions] },
};
