/** Extends `app.json` with the settings that differ between deployments. */
module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, apiUrl: process.env.LUMELA_API_URL },
});
