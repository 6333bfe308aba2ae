/** The picker's browser version always says yes. A browser that cannot be asked has not said no. */
export const mayUseCamera = (): Promise<boolean> =>
  navigator.permissions.query({ name: 'camera' }).then(
    ({ state }) => state !== 'denied',
    () => true,
  );
