/** In a browser, the router already answers every other address with this screen. */
export function useStayOnScreen(): void {}
