/** Phones are used by touch. The web sibling listens to the keyboard. */
export function useHardwareKeys(_onKey: (key: string) => void): void {}
