import type { PressableProps } from 'react-native';

/** Phones have no space bar or mouse to mind. */
export const PRESS_ON_SPACE = {};
export const NAME_ON_HOVER: Pick<PressableProps, 'onHoverIn'> = {};
