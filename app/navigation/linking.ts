import { APP_SCHEME, LINK_PATHS } from '@goodround/contract';
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from '@/types/navigation';
import { SERVER_URL } from '@/utils/serverUrl';
import { stackScreens } from './stackScreens';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [SERVER_URL, `${APP_SCHEME}://`, createURL('/')],
  config: {
    // A link opens with the tabs beneath it, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Discover: '', Favorites: 'favorites', Activity: LINK_PATHS.activity, Account: 'account' },
      },
      ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
    },
  },
};
