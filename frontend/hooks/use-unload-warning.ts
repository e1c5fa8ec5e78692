/** Only a browser has a tab to close or reload. */
export function useUnloadWarning(_isActive: boolean): void {}
