/** Waits until the viewfinder shows the webcam. */
export function waitForCamera({ page }) {
  return page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && video.readyState === video.HAVE_ENOUGH_DATA;
  });
}

/** Lets the permission request succeed, and every camera fail to start. */
export function breakCamera({ context }) {
  return context.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = constraints =>
      constraints.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('No camera', 'NotReadableError'));
  });
}

/** Records the facing mode of each camera request, and each opened stream. */
export function recordCameraUse({ context }) {
  return context.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    globalThis.cameraUse = { facingModes: [], streams: [] };
    mediaDevices.getUserMedia = async constraints => {
      const { facingModes, streams } = globalThis.cameraUse;
      facingModes.push(...Object.values(constraints.video.facingMode ?? {}));
      streams.push(await getUserMedia(constraints));
      return streams.at(-1);
    };
  });
}

/** Returns the facing modes requested since the last call, oldest first. */
export function drainFacingModes({ page }) {
  return page.evaluate(() => globalThis.cameraUse.facingModes.splice(0));
}

/** Returns whether each stream of `recordCameraUse` is still active. */
export function listStreamActivity({ page }) {
  return page.evaluate(() =>
    globalThis.cameraUse.streams.map(stream => stream.active)
  );
}
