/** A phone's screen reader goes by where rows stand, so the list's own cell will do. */
export const ListCell = undefined;
