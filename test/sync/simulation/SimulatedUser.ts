import type {AxiosAdapter} from 'axios';
import {expect} from 'expect';
import {SeededRandom} from '../../../dev/SeededRandom';
import {DAY_MS} from '../../../src/config';
import {resolveRentalConflict} from '../../../src/features/sync/conflicts.api';
import type {AppServices} from '../../../src/services/appServices.types';
import type {UserAction} from '../../../src/services/outbox/outbox.types';
import {
  getActionStatus,
  listRejectedRentals,
} from '../../../src/services/sync/attention.utils';
import {getUserServices} from '../../support/app/createTestApp';
import {
  NETWORK_FAULTS,
  sendWithFault,
  TestDevice,
  type Credentials,
} from '../../support/sync';
import {createRandomAction} from './randomActions';

/** Another device can make these impossible. No other kind may ever be refused. */
const REFUSABLE_KINDS = ['retirePlant', 'cancelRental', 'extendRental'];

/** One user on one device, with random work and random failures. */
export class SimulatedUser {
  readonly device: TestDevice;
  /** The actions that the app reported as saved. */
  readonly savedActions: UserAction[] = [];
  private readonly random: SeededRandom;
  private faultProbability = 0.2;
  private isSignOutRequested = true;

  constructor(
    seed: number,
    adapter: AxiosAdapter,
    credentials: Credentials,
    private readonly tabCount: number,
  ) {
    this.random = new SeededRandom(seed);
    const networkRandom = new SeededRandom(this.random.nextUint32());
    this.device = new TestDevice(config => {
      if (config.url === '/sync/pull') {
        config.params.limit = networkRandom.pickItem([3, 10, 1_000, 1_000]);
      }
      const fault = networkRandom.nextBoolean(this.faultProbability)
        ? networkRandom.pickItem(NETWORK_FAULTS)
        : undefined;
      return sendWithFault(adapter, config, fault);
    }, credentials);
  }

  async runSteps(stepCount: number): Promise<void> {
    const {device, random} = this;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      if (random.nextBoolean(0.12)) {
        device.scheduleKill(random.nextInteger(0, 24));
      }
      if (random.nextBoolean(0.15)) {
        device.controls.setConnected(random.nextBoolean(0.65));
      }
      if (random.nextBoolean(0.04)) {
        device.controls.setTime(
          Date.now() + random.nextFloat(-365, 365) * DAY_MS,
        );
      }
      await device.runUntilKilled(async () => {
        await this.enterApp();
        const instance = random.pickItem(device.instances);
        if (instance.session.state.getState().status === 'signedIn') {
          await this.runStep(instance);
        }
      });
    }
  }

  /** Ends the failures and syncs once. Returns true when the outbox is empty. */
  async drainOutbox(): Promise<boolean> {
    const {device} = this;
    this.faultProbability = 0;
    device.scheduleKill(Infinity);
    device.controls.setConnected(true);
    await this.enterApp();
    await device.syncNow();
    expect(device.status.lastErrorCode).toBeUndefined();
    for (const action of device.state.actions) {
      const status = getActionStatus(action, device.state);
      if (status === 'failed') {
        expect(action).toMatchObject({
          kind: expect.stringMatching(REFUSABLE_KINDS.join('|')),
        });
        await device.services.sync.discardAction(action.id);
      } else if (status === 'conflict') {
        await device.services.sync.dismissConflicts(action.id);
      }
    }
    return device.state.actions.length === 0;
  }

  private async enterApp(): Promise<void> {
    const {device} = this;
    if (device.instances.length === 0) {
      await device.openInstance();
    }
    if (device.session.state.getState().status === 'signedOut') {
      expect(this.isSignOutRequested).toBe(true);
      await Promise.allSettled([device.signIn()]);
    }
    this.isSignOutRequested =
      device.session.state.getState().status === 'signedOut';
    while (device.instances.length < this.tabCount) {
      await device.openInstance();
    }
    for (const {session} of device.instances) {
      await session.restoreSession();
      if (session.state.getState().status === 'blocked') {
        await session.checkAccess();
      }
    }
  }

  private async runStep(instance: AppServices): Promise<void> {
    const {device, random} = this;
    const {sync, state} = getUserServices(instance);
    const draw = random.nextFloat();
    if (draw < 0.01) {
      this.isSignOutRequested = true;
      await instance.session.signOut();
      device.killProcess();
    } else if (draw < 0.06) {
      await this.resolveConflict(instance);
    } else if (draw < 0.25 || (state.getState().firstSync && draw < 0.8)) {
      await sync.syncNow();
    } else if (draw < 0.4) {
      await Promise.all([
        sync.syncNow(),
        this.saveAction(device.instances[0]!),
      ]);
    } else {
      await this.saveAction(instance);
    }
  }

  private async saveAction(instance: AppServices): Promise<void> {
    const state = instance.session.state.getState();
    if (state.status !== 'signedIn') {
      return;
    }
    const {services} = state;
    const time = new Date(instance.device.clock.getTimeMs()).toISOString();
    const action = await createRandomAction(services, this.random, time);
    const result = action && (await services.saveAction(action));
    expect(result?.status).not.toBe('failed');
    if (action && result?.status === 'saved') {
      this.savedActions.push(action);
    }
  }

  private async resolveConflict(instance: AppServices): Promise<void> {
    const {reader} = getUserServices(instance);
    const [rental] = listRejectedRentals(reader.getCollection('openRentals'));
    if (rental) {
      const plantId = this.random.pickItem([
        ...reader.getCollection('plants').keys(),
      ]);
      await Promise.allSettled([
        resolveRentalConflict(instance.api, rental.id, {
          action: 'assignPlant',
          plantId,
        }),
      ]);
    }
  }
}
