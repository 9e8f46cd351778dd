/** Resolves once this is the only copy of the app that may write. A phone runs just one. */
export const becomeOnlyWriter: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();
