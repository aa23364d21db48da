import { API_URL } from './config/api';
import { createNativeAdapters } from './services/native/createNativeAdapters';
import { startApp } from './startApp';

startApp(createNativeAdapters({ apiUrl: API_URL }));
