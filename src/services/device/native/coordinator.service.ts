import type {InstanceCoordinator} from '../device.types';

/** A phone runs one instance: a lock is a FIFO queue, and a message has no recipient. */
export function createProcessCoordinator(): InstanceCoordinator {
  const queueTails = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, task) {
      const result = Promise.resolve(queueTails.get(lockName)).then(() =>
        task(),
      );
      queueTails.set(lockName, Promise.allSettled([result]));
      return result;
    },
    broadcastMessage() {},
    subscribeToMessages: () => () => {},
  };
}
