import { create } from 'zustand';

/** `install` is set while a new version of the web app is ready. It reloads the page. */
export const useNewVersion = create<{ install: (() => void) | null }>(() => ({ install: null }));
