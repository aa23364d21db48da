import { create } from 'zustand';

/** `href` is the latest route outside Sign-in; null after a launch into it. */
export const useSignInOriginStore = create(() => ({ href: null }));
