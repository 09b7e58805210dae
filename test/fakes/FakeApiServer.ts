import {randomUUID} from 'node:crypto';
import {loginRequestSchema, type SessionResponse} from '@frondlet/core/auth';
import type {
  Collection,
  DocumentOf,
  Organisation,
  User,
} from '@frondlet/core/documents';
import {
  coordinatesSchema,
  type Coordinates,
  type ReverseGeocodeResponse,
} from '@frondlet/core/geo';
import {LIMITS} from '@frondlet/core/limits';
import {
  fillMissingAddresses,
  parsePushItem,
  pullQuerySchema,
  pushRequestSchema,
} from '@frondlet/core/sync';
import {buildOrganisation, buildUser} from '../support/documents';
import {
  FakeApiError,
  FakeRouter,
  RawBody,
  type FakeHandler,
  type FakeRequest,
} from './FakeRouter';
import {InMemoryDocumentStore} from './InMemoryDocumentStore';

export {FakeApiError, RawBody};

export interface AuthenticatedRequest extends FakeRequest {
  user: User;
  store: InMemoryDocumentStore;
}

interface Account {
  userId: string;
  password: string;
  store: InMemoryDocumentStore;
}

interface Session {
  account: Account;
  accessTokens: string[];
  /** The current token, and its predecessor until the current one is first used. */
  refreshTokens: string[];
}

/** The backend in memory: accounts, sync, media and geocoding. Pass `adapter` to axios. */
export class FakeApiServer extends FakeRouter {
  /** The uploaded `file` parts, by media id. */
  readonly media = new Map<string, {orgId: string; file: unknown}>();
  /** Replace it to control POST /geo/reverse and the addresses that a push fills in. */
  findAddress: (point: Coordinates) => ReverseGeocodeResponse = () => ({
    address: 'Gartenstraße 12, 10115 Berlin',
    isApproximate: false,
  });
  private readonly stores = new Map<string, InMemoryDocumentStore>();
  private readonly accounts: Account[] = [];
  private sessions: Session[] = [];
  /** The refresh cookie of one browser. */
  private cookieToken?: string;

  constructor(private readonly getTimeMs?: () => number) {
    super();
    this.registerAuthRoutes();
    this.registerSyncRoutes();
    this.registerMediaRoutes();
    this.registerPublicRoute('GET', '/health', () => ({status: 'ok'}));
    this.registerRoute('POST', '/geo/reverse', ({body}) =>
      this.findAddress(coordinatesSchema.parse(body)),
    );
  }

  createOrganisation(fields: Partial<Organisation> = {}): Organisation {
    const organisation = buildOrganisation(fields);
    const store = new InMemoryDocumentStore(organisation, this.getTimeMs);
    this.stores.set(organisation.id, store);
    return store.getOrganisation();
  }

  createUser(orgId: string, fields: Partial<User> = {}) {
    const store = this.getStore(orgId);
    const user = store.writeDocument('users', buildUser(fields));
    const password: string = randomUUID();
    this.accounts.push({userId: user.id, password, store});
    return {user, password};
  }

  getStore(orgId: string): InMemoryDocumentStore {
    const store = this.stores.get(orgId);
    if (!store) {
      throw new Error(`orgId=${orgId} does not exist`);
    }
    return store;
  }

  /** Stores documents without applying any rule. */
  writeDocuments<Name extends Collection>(
    orgId: string,
    collection: Name,
    documents: readonly DocumentOf<Name>[],
  ) {
    const store = this.getStore(orgId);
    return documents.map(document => store.writeDocument(collection, document));
  }

  listDocuments<Name extends Collection>(orgId: string, collection: Name) {
    return this.getStore(orgId).listDocuments(collection);
  }

  /** Applies items as if another device of `user` had pushed them. */
  pushItems(user: User, items: readonly unknown[]) {
    return this.getStore(user.orgId).pushItems(
      createActor(user),
      items.map(parsePushItem),
    );
  }

  expireAccessTokens(): void {
    this.sessions.forEach(session => session.accessTokens.splice(0));
  }

  /** Invalidates every refresh token too. */
  endSessions(): void {
    this.sessions = [];
  }

  /** Adds or replaces a route that requires an access token. */
  registerRoute(
    method: string,
    path: string,
    handler: FakeHandler<AuthenticatedRequest>,
  ): void {
    this.registerPublicRoute(method, path, request => {
      const {account} = this.getSession('accessTokens', request.accessToken);
      const user = getUsableUser(account);
      return handler({...request, user, store: account.store});
    });
  }

  private getSession(tokenList: 'accessTokens' | 'refreshTokens', token = '') {
    const session = this.sessions.find(candidate =>
      candidate[tokenList].includes(token),
    );
    if (!session) {
      throw new FakeApiError('invalid_token');
    }
    return session;
  }

  private issueTokens(session: Session, useCookie: boolean): SessionResponse {
    const {store} = session.account;
    const user = getUsableUser(session.account);
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    session.accessTokens.push(accessToken);
    session.refreshTokens.push(refreshToken);
    if (useCookie) {
      this.cookieToken = refreshToken;
    }
    return {
      accessToken,
      refreshToken: useCookie ? undefined : refreshToken,
      user,
      organisation: {
        ...store.getOrganisation(),
        planCheckedAt: store.getCurrentTime(),
      },
    };
  }

  private registerAuthRoutes(): void {
    this.registerPublicRoute('POST', '/auth/login', ({body}) => {
      const {email, password, useCookie} = loginRequestSchema.parse(body);
      const account = this.accounts.find(
        ({store, userId}) =>
          store.getDocument('users', userId)?.email === email,
      );
      if (account?.password !== password) {
        throw new FakeApiError('invalid_credentials');
      }
      const session = {account, accessTokens: [], refreshTokens: []};
      this.sessions.push(session);
      return this.issueTokens(session, useCookie ?? false);
    });
    this.registerPublicRoute('POST', '/auth/refresh', ({body}) => {
      const token = getRefreshToken(body) ?? this.cookieToken ?? '';
      const session = this.getSession('refreshTokens', token);
      session.refreshTokens = [token];
      return this.issueTokens(session, !getRefreshToken(body));
    });
    this.registerPublicRoute('POST', '/auth/logout', ({body}) => {
      const token = getRefreshToken(body) ?? this.cookieToken ?? '';
      this.sessions = this.sessions.filter(
        session => !session.refreshTokens.includes(token),
      );
    });
  }

  private registerSyncRoutes(): void {
    this.registerRoute('POST', '/sync/push', async ({body, user, store}) => {
      const request = pushRequestSchema.parse(body);
      assertWithinLimit(request.items.length, LIMITS.pushItemCount);
      assertWithinLimit(
        Buffer.byteLength(JSON.stringify(body)),
        LIMITS.pushByteCount,
      );
      assertSharedHistory(store, request.lastServerUpdatedAt);
      const items = request.items.map(parsePushItem);
      await fillMissingAddresses(items, async points =>
        points.map(point => this.findAddress(point)),
      );
      return {results: store.pushItems(createActor(user), items)};
    });
    this.registerRoute('GET', '/sync/pull', ({query, user, store}) => {
      const request = pullQuerySchema.parse(query);
      assertWithinLimit(request.limit ?? 0, LIMITS.pullDocumentCount);
      assertSharedHistory(store, request.lastServerUpdatedAt);
      return store.pullChanges(createActor(user), request);
    });
  }

  private registerMediaRoutes(): void {
    this.registerRoute('POST', '/media', ({body, user: {orgId}, store}) => {
      // React Native's FormData has getAll but no get.
      const getPart = (name: string) => (body as FormData).getAll(name)[0];
      if (getPart('orgId') !== orgId) {
        throw new FakeApiError('forbidden');
      }
      const file = getPart('file');
      if (!file) {
        throw new FakeApiError('invalid_request', 'the file part is missing');
      }
      const id = String(getPart('id') ?? randomUUID());
      if (store.erasedMediaIds.has(id)) {
        throw new FakeApiError('conflict', 'erased', {reason: 'erased'});
      }
      if (!this.media.has(id)) {
        this.media.set(id, {orgId, file});
      }
      return {id, remoteUrl: `https://frondlet.test/media/${id}`};
    });
    this.registerRoute('GET', '/media/:id', ({params, user}) => {
      const media = this.media.get(params.id!);
      if (media?.orgId !== user.orgId) {
        throw new FakeApiError('not_found');
      }
      return new RawBody(media.file);
    });
  }
}

function createActor({id, role}: User) {
  return {userId: id, role};
}

function getRefreshToken(body: unknown): string | undefined {
  return (body as {refreshToken?: string} | undefined)?.refreshToken;
}

function getUsableUser({store, userId}: Account): User {
  const user = store.getDocument('users', userId)!;
  if (!user.active) {
    throw new FakeApiError('user_inactive', 'active=false', {
      isErased: user.erasedAt !== undefined,
    });
  }
  if (!store.getOrganisation().planActive) {
    throw new FakeApiError('plan_inactive');
  }
  return user;
}

function assertWithinLimit(count: number, limit: number): void {
  if (count > limit) {
    throw new FakeApiError('limit_exceeded', `the limit is ${limit}`, {limit});
  }
}

function assertSharedHistory(
  store: InMemoryDocumentStore,
  clockValue: number | undefined,
): void {
  if (clockValue !== undefined && !store.issuedClockValues.has(clockValue)) {
    throw new FakeApiError('history_diverged');
  }
}
