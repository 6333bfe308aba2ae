/** A phone runs one copy of the app, so there is never another writer to wait for. */
export const becomeSoleWriter: (onWaiting?: () => void) => Promise<void> = async () => undefined;
