import { vault } from '../keys/vault';
import type { Services } from '../services';
import { boot } from './lifecycle';
import { useSession } from './state';

export async function unlock(services: Services, proof: string) {
  await vault.unlock(proof);
  await boot(services, { unlocked: true });
  useSession.setState({ locked: false });
}

export async function setLock(on: boolean, proof: string) {
  await vault.setLock(on, proof);
  useSession.setState({ hasLock: on });
}

export const lockNow = () => useSession.setState(({ hasLock }) => ({ locked: hasLock }));
