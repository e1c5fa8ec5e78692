/** Catches a wage that was typed without its decimal mark, such as 1390 for 13.90. */
export const MAX_HOURLY_WAGE_CENTS = 50_000;
