import { listen } from '../support/phone';

export const addNetworkStateListener = (listener) => listen('network', listener);
