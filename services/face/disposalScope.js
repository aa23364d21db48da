/**
 * Runs a synchronous `task(track)` and then disposes every Skia object that it
 * passed through `track`. Their memory is native, and the garbage collector
 * frees it late or, in CanvasKit, never.
 */
export function runInDisposalScope(task) {
  const objects = [];
  try {
    return task(object => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach(object => object?.dispose());
  }
}
