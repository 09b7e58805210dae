import type {Clock} from '../device.types';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
