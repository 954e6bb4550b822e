import type { Device } from '../device';

/** A phone gives an app time to finish a write as it leaves the screen; a closing tab does not. */
export const rescue = {
  watch: (_storeKey: string) => () => {},
  recover: async (_device: Device, _storeKey: string) => {},
  erase() {},
};
