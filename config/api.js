import Constants from 'expo-constants';

/** Base URL of the server, set at build time by `app.config.js`. */
export const API_URL = Constants.expoConfig.extra.apiUrl;
