/** Returns the phone's settings that the account lacks. */
function getUserPatch(user, { language, disclaimerAcceptedAt }) {
  return {
    ...(language && language !== user.language && { language }),
    ...(disclaimerAcceptedAt &&
      !user.disclaimerAcceptedAt && { disclaimerAcceptedAt }),
  };
}

/**
 * Refreshes the signed-in user, and uploads the chosen language and the time
 * that the disclaimer was accepted.
 *
 * @param {import('./syncRun').SyncRun} run
 */
export async function syncUser(run, { session, settings }) {
  const localUser = session.store.getState().user;
  let user = await run.request('GET', '/me');
  const body = getUserPatch(user, settings.store.getState());
  if (Object.keys(body).length > 0) {
    user = await run.request('PATCH', '/me', { body });
  }
  // A change made on this phone during the requests is newer than `user`.
  if (session.store.getState().user === localUser) {
    await session.setUser(user);
  }
}
