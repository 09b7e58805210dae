import type {InstanceCoordinator} from '../device.types';

export function createTabCoordinator(): InstanceCoordinator {
  // A BroadcastChannel skips only the sending object, so a tab has one per channelName.
  const channels = new Map<string, BroadcastChannel>();

  function getChannel(channelName: string): BroadcastChannel {
    const channel =
      channels.get(channelName) ?? new BroadcastChannel(channelName);
    channels.set(channelName, channel);
    return channel;
  }

  return {
    runExclusive: async (lockName, task) =>
      navigator.locks.request(lockName, () => task()),
    broadcastMessage: (channelName, message) =>
      getChannel(channelName).postMessage(message),
    subscribeToMessages(channelName, listener) {
      const channel = getChannel(channelName);
      const handleMessage = (event: MessageEvent<string>): void =>
        listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
