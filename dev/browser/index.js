import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { getDevAddresses } from '../addresses';
import './ignoreChartWarnings';

// End-to-end tests start a stack per test and inject its addresses.
const addresses =
  globalThis.lumelaAddresses ?? getDevAddresses(location.hostname);

// CanvasKit must load before any module imports Skia, hence the late requires.
LoadSkiaWeb({ locateFile: fileName => `/canvaskit/${fileName}` }).then(() => {
  const { startApp } = require('../../startApp');
  const { createBrowserAdapters } = require('./createBrowserAdapters');
  globalThis.lumelaServices = startApp(createBrowserAdapters(addresses));
});
