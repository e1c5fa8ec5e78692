export const idOf = ({ id }: { id: string }): string => id;
