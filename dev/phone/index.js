import Constants from 'expo-constants';

import { createNativeAdapters } from '../../services/native/createNativeAdapters';
import { startApp } from '../../startApp';
import { getDevAddresses } from '../addresses';
import { createTestLogins } from '../testLogins';

const [metroHost] = Constants.expoConfig.hostUri.split(':');
const { apiUrl, inboxUrl } = getDevAddresses(metroHost);

startApp({
  ...createNativeAdapters({ apiUrl }),
  signInShortcuts: createTestLogins(inboxUrl),
});
