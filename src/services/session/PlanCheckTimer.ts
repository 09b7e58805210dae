import {DAY_MS, MINUTE_MS, PLAN_OFFLINE_LIMIT_DAYS} from '../../config';
import type {Clock} from '../device/device.types';
import {createId} from '../id.utils';
import type {DeviceRegistry, PlanCheck} from './DeviceRegistry';

/** Automatic clock corrections stay below this. */
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** Accumulates the time since the last plan check, so that setting the clock back takes none away. */
export class PlanCheckTimer {
  private lastReading?: PlanCheck & {monotonicTimeMs: number};
  private isStoredValueStale = false;

  constructor(
    private readonly clock: Clock,
    private readonly registry: DeviceRegistry,
  ) {}

  recordCheck(): Promise<void> {
    return this.storeReading(createId(), 0);
  }

  async measureElapsedMs(): Promise<number> {
    const readingBeforeRead = this.lastReading;
    const stored = await this.registry.readValue('planCheck');
    const {clock, lastReading} = this;
    // Another tab may have checked the plan, unless this instance holds the later value.
    const latest =
      this.isStoredValueStale || lastReading !== readingBeforeRead
        ? lastReading
        : stored;
    const clockChangeMs = clock.getTimeMs() - (latest?.deviceTimeMs ?? 0);
    // A clock that went back while the app was closed hides how long that was.
    const isUnknown = !lastReading && clockChangeMs < -CLOCK_TOLERANCE_MS;
    const elapsedMs = Math.max(
      (latest?.elapsedMs ?? 0) + Math.max(0, clockChangeMs),
      isUnknown ? (PLAN_OFFLINE_LIMIT_DAYS + 1) * DAY_MS : 0,
      lastReading && lastReading.id === latest?.id
        ? lastReading.elapsedMs +
            clock.getMonotonicTimeMs() -
            lastReading.monotonicTimeMs
        : 0,
    );
    await this.storeReading(latest?.id ?? createId(), elapsedMs);
    return elapsedMs;
  }

  private async storeReading(id: string, elapsedMs: number): Promise<void> {
    const planCheck = {id, elapsedMs, deviceTimeMs: this.clock.getTimeMs()};
    this.lastReading = {
      ...planCheck,
      monotonicTimeMs: this.clock.getMonotonicTimeMs(),
    };
    this.isStoredValueStale = true;
    try {
      await this.registry.writeValues({planCheck});
      this.isStoredValueStale = false;
    } catch {
      // Full storage must not block entry; lastReading stands in.
    }
  }
}
