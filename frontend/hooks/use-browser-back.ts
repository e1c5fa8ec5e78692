/** On a phone, the modal and the router hear the back button themselves. */
export function useBrowserBack(_onBack: () => void, _isActive?: boolean): void {}
