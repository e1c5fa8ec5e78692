/** SIGTERM or Ctrl+C. The listeners stay, since Ctrl+C arrives twice under npm: from the terminal, and passed on. */
export const stopSignal = (): Promise<unknown> =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
