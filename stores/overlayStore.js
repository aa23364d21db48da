import { create } from 'zustand';

/** Counts open sheets and dialogs, to hide the screen from screen readers. */
export const useOverlayStore = create(() => ({ openCount: 0 }));

function addToOpenCount(change) {
  useOverlayStore.setState(state => ({ openCount: state.openCount + change }));
}

/** @returns {() => void} unregisters the overlay */
export function registerOverlay() {
  addToOpenCount(1);
  return () => addToOpenCount(-1);
}
