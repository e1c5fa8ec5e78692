/** A phone's modal gives the focus back by itself. */
export function useFocusReturn(): void {}
