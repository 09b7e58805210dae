import type {AxiosInstance} from 'axios';
import {DAY_MS, PLAN_OFFLINE_LIMIT_DAYS, PLAN_WARNING_DAYS} from '../../config';
import type {ApiError} from '../api/ApiError';
import {createApiClient} from '../api/client';
import type {ServerDataEvent} from '../appServices.types';
import {reuseIfEqual} from '../collection.utils';
import type {DeviceServices} from '../device/device.types';
import {LocalStore} from '../storage/LocalStore';
import type {LocalState} from '../storage/localStore.types';
import {eraseFromDevice} from './accounts.service';
import {
  createAccount,
  getStoreName,
  type DeviceRegistry,
} from './DeviceRegistry';
import type {PlanCheckTimer} from './PlanCheckTimer';
import type {Session, SessionState, UserServices} from './session.types';
import {TokenAuthenticator} from './TokenAuthenticator';
import {openUserServices} from './userServices';

export interface SessionContext {
  device: DeviceServices;
  transport: AxiosInstance;
  registry: DeviceRegistry;
  planCheckTimer: PlanCheckTimer;
  onStateChange(state: SessionState): void;
  onServerData(event: ServerDataEvent): void;
  onRejection(error: ApiError): Promise<void>;
}

/** One sign-in, from its start or restoration until it is closed. */
export class ActiveSession {
  readonly authenticator: TokenAuthenticator;
  readonly store: LocalStore;
  private readonly abortController = new AbortController();
  private services?: UserServices;
  private pendingOpen?: Promise<void>;
  private isOpenAttempted = false;
  private elapsedMs = 0;

  constructor(
    private readonly context: SessionContext,
    public session: Session,
  ) {
    const {device, registry, transport} = context;
    this.store = new LocalStore(
      device,
      getStoreName(createAccount(session)),
      () => this.session,
    );
    this.authenticator = new TokenAuthenticator(
      device,
      registry,
      createApiClient(transport, () => session),
      session.user.id,
      {
        onRefresh: async ({user, organisation}) => {
          await this.recordPlanCheck();
          await this.updateSession({user, organisation});
        },
        onRejection: context.onRejection,
        onPlanInactive: () => {
          void this.updateSession({
            organisation: {...this.session.organisation, planActive: false},
          });
        },
      },
    );
  }

  /** Publishes the first state. Waits for the server only if entry would be blocked. */
  async openSession(): Promise<void> {
    await this.measureElapsedTime();
    if (this.isPlanCheckOverdue()) {
      return this.checkAccess();
    }
    if (this.context.device.connectivity.isConnected()) {
      // A reloaded browser gets its token while the store opens. The first request repeats a failure.
      this.authenticator.getAccessToken().catch(() => {});
    }
    await this.openStore();
  }

  async checkAccess(): Promise<void> {
    await this.measureElapsedTime();
    if (this.elapsedMs >= DAY_MS || !this.session.organisation.planActive) {
      // The listener handles each answer, and without one the elapsed time decides.
      await this.authenticator.refreshTokens().catch(() => {});
    }
    await this.openStore();
  }

  closeSession(): void {
    this.authenticator.closeAuthenticator();
    this.abortController.abort();
  }

  private async measureElapsedTime(): Promise<void> {
    this.elapsedMs = await this.context.planCheckTimer.measureElapsedMs();
  }

  private isPlanCheckOverdue(): boolean {
    return this.elapsedMs > PLAN_OFFLINE_LIMIT_DAYS * DAY_MS;
  }

  private async recordPlanCheck(): Promise<void> {
    await this.context.planCheckTimer.recordCheck();
    this.elapsedMs = 0;
    this.publishState();
  }

  private async openStore(): Promise<void> {
    this.pendingOpen ??= this.createServices().then(
      services => {
        this.services = services;
        this.store.state.subscribe((...states) => this.followPull(...states));
      },
      () => {
        this.pendingOpen = undefined;
      },
    );
    await this.pendingOpen;
    this.isOpenAttempted = true;
    this.publishState();
  }

  private createServices(): Promise<UserServices> {
    const {device, registry, transport, onServerData} = this.context;
    const {signal} = this.abortController;
    const {authenticator, session} = this;
    return openUserServices(
      this.store,
      createApiClient(transport, () => ({...session, authenticator, signal})),
      {
        onPull: () => this.recordPlanCheck(),
        onErasure: async relatedIds => {
          await eraseFromDevice(device, registry, this.session, relatedIds);
          onServerData('erased');
        },
      },
      signal,
    );
  }

  /** Reacts to the pulls of this instance and of the others. */
  private followPull(state: LocalState, previous: LocalState): void {
    if (state.cursor === previous.cursor) {
      return;
    }
    const {users, organisations} = state.collections;
    void this.updateSession({
      user: users.get(this.session.user.id),
      organisation: organisations.get(this.session.organisation.id),
    });
    this.context.onServerData('changed');
  }

  private async updateSession({
    user = this.session.user,
    organisation = this.session.organisation,
  }: Partial<Session>): Promise<void> {
    const previous = this.session;
    this.session = reuseIfEqual(previous, {
      ...previous,
      user: reuseIfEqual(previous.user, user),
      organisation: reuseIfEqual(previous.organisation, organisation),
    });
    if (this.session === previous) {
      return;
    }
    this.publishState();
    const {registry} = this.context;
    try {
      const stored = await registry.readValue('session');
      if (stored?.user.id === user.id && !this.abortController.signal.aborted) {
        await registry.writeValues({session: this.session});
      }
    } catch {
      // The stored session stays usable, and the next refresh updates it.
    }
  }

  private publishState(): void {
    if (this.isOpenAttempted && !this.abortController.signal.aborted) {
      this.context.onStateChange(this.createState());
    }
  }

  private createState(): SessionState {
    const {session, services} = this;
    if (!session.organisation.planActive) {
      return {status: 'blocked', reason: 'planInactive'};
    }
    if (this.isPlanCheckOverdue()) {
      return {status: 'blocked', reason: 'planCheckOverdue'};
    }
    if (!services) {
      return {status: 'blocked', reason: 'storeUnreadable'};
    }
    const elapsedDays = this.elapsedMs / DAY_MS;
    return {
      status: 'signedIn',
      session,
      services,
      remainingOfflineDays:
        elapsedDays >= PLAN_WARNING_DAYS
          ? Math.max(1, Math.ceil(PLAN_OFFLINE_LIMIT_DAYS - elapsedDays))
          : undefined,
    };
  }
}
