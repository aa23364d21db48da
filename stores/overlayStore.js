import { create } from 'zustand';

/** The IDs of the open sheets and dialogs, with the topmost one last. */
export const useOverlayStore = create(() => ({ openIds: [] }));

/**
 * @param {string} id
 * @returns {() => void} unregisters the overlay
 */
export function registerOverlay(id) {
  useOverlayStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
  return () =>
    useOverlayStore.setState(({ openIds }) => ({
      openIds: openIds.filter(openId => openId !== id),
    }));
}
