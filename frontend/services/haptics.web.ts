import type { haptics as phoneHaptics } from './haptics';

const stayStill = (): void => {};

export const haptics: typeof phoneHaptics = { tap: stayStill, success: stayStill, failure: stayStill };
