import { LINK_PATHS } from '@goodround/contract';
import type { StackScreen } from '@/types/navigation';
import { forSignedIn } from '@/utils/forSignedIn';
import { SettingsScreen } from './SettingsScreen';
import { SignInLinkScreen } from './SignInLinkScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const accountScreens: StackScreen[] = [
  { name: 'SignIn', component: SignInScreen, title: 'Sign in', path: 'sign-in' },
  { name: 'SignInLink', component: SignInLinkScreen, title: 'Sign in', path: LINK_PATHS.signInLink },
  ...forSignedIn([
    { name: 'Welcome', component: WelcomeScreen, title: 'Welcome', path: 'welcome' },
    { name: 'Settings', component: SettingsScreen, title: 'Settings', path: 'settings' },
  ]),
];
