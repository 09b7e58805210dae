import type {SessionResponse} from '@frondlet/core/auth';
import type {ApiClient} from '../api/api.types';
import {ApiError, getErrorCode, isUnauthorizedError} from '../api/ApiError';
import type {Authenticator} from '../api/client';
import {requestRefresh} from '../api/endpoints/auth.api';
import type {DeviceServices} from '../device/device.types';
import type {DeviceRegistry} from './DeviceRegistry';

export const TOKENS_KEY = 'tokens';
/** Tabs share the refresh cookie, so the requests that change it run in turn. */
export const CREDENTIALS_LOCK_NAME = 'frondlet/credentials';

interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken?: string;
}

export interface AuthenticationListener {
  onRefresh(response: SessionResponse): Promise<void>;
  /** The refresh route answered 401. */
  onRejection(error: ApiError): Promise<void>;
  onPlanInactive(): void;
}

export function storeTokens(
  {secureStore}: DeviceServices,
  {user, accessToken, refreshToken}: SessionResponse,
): Promise<void> {
  const tokens: StoredTokens = {userId: user.id, accessToken, refreshToken};
  return secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

function createRejection(message: string): ApiError {
  return new ApiError('invalid_token', message, 401);
}

/** Supplies the tokens of one sign-in. */
export class TokenAuthenticator implements Authenticator {
  private accessToken?: string;
  private pendingRefresh?: Promise<string>;
  private isClosed = false;

  constructor(
    private readonly device: DeviceServices,
    private readonly registry: DeviceRegistry,
    private readonly publicApi: ApiClient,
    private readonly userId: string,
    private readonly listener: AuthenticationListener,
  ) {}

  closeAuthenticator(): void {
    this.isClosed = true;
  }

  async getAccessToken(): Promise<string> {
    this.assertOpen();
    this.accessToken ??= (await this.readTokens())?.accessToken;
    return this.accessToken ?? this.refreshTokens();
  }

  replaceAccessToken(rejectedToken: string): Promise<string> {
    return rejectedToken === this.accessToken
      ? this.refreshTokens()
      : this.getAccessToken();
  }

  reportPlanInactive(): void {
    if (!this.isClosed) {
      this.listener.onPlanInactive();
    }
  }

  refreshTokens(): Promise<string> {
    this.pendingRefresh ??= this.device.coordinator
      .runExclusive(CREDENTIALS_LOCK_NAME, () => this.requestTokens())
      .then(
        async response => {
          await this.listener.onRefresh(response);
          return response.accessToken;
        },
        async error => {
          if (isUnauthorizedError(error) && !this.isClosed) {
            await this.listener.onRejection(error);
          } else if (getErrorCode(error) === 'plan_inactive') {
            this.reportPlanInactive();
          }
          throw error;
        },
      )
      .finally(() => {
        this.pendingRefresh = undefined;
      });
    return this.pendingRefresh;
  }

  async readTokens(): Promise<StoredTokens | undefined> {
    const tokens: StoredTokens | null = JSON.parse(
      (await this.device.secureStore.getItem(TOKENS_KEY)) ?? 'null',
    );
    return tokens?.userId === this.userId ? tokens : undefined;
  }

  private async requestTokens(): Promise<SessionResponse> {
    this.assertOpen();
    const session = await this.registry.readValue('session');
    const {refreshToken} = (await this.readTokens()) ?? {};
    if (
      session?.user.id !== this.userId ||
      !(refreshToken || this.device.usesRefreshCookie)
    ) {
      throw createRejection(`userId=${this.userId} has no stored session`);
    }
    const response = await requestRefresh(this.publicApi, refreshToken);
    this.assertOpen();
    if (response.user.id !== this.userId) {
      throw createRejection(`the cookie belongs to userId=${response.user.id}`);
    }
    await storeTokens(this.device, response);
    this.accessToken = response.accessToken;
    return response;
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw createRejection(`the session of userId=${this.userId} has ended`);
    }
  }
}
