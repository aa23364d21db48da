import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOAD_KEY = 'layoutDirectionReload';

export const layoutDirection = {
  isRtl: () => I18nManager.isRTL,

  /**
   * Sets the direction, which takes effect after a reload. The stored marker
   * allows one reload per change, so a direction that needs a full restart
   * cannot cause a reload loop.
   *
   * @param {boolean} isRtl
   */
  async apply(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) {
      await AsyncStorage.removeItem(RELOAD_KEY);
    } else if ((await AsyncStorage.getItem(RELOAD_KEY)) !== String(isRtl)) {
      await AsyncStorage.setItem(RELOAD_KEY, String(isRtl));
      await reloadAppAsync('Layout direction changed');
    }
  },
};
