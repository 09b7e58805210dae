import type {StoreApi} from 'zustand/vanilla';
import type {SessionResponse} from '@frondlet/core/auth';
import type {Organisation, User} from '@frondlet/core/documents';
import type {DataReader} from '../documents/documents.types';
import type {MediaService} from '../media/media.types';
import type {SaveResult, UserAction} from '../outbox/outbox.types';
import type {
  FormDraftKey,
  FormDraftService,
  LocalState,
} from '../storage/localStore.types';
import type {SyncService} from '../sync/sync.types';

export interface Session {
  serverUrl: string;
  user: User;
  organisation: Organisation;
}

/** The services over one user's local store. */
export interface UserServices {
  state: StoreApi<LocalState>;
  reader: DataReader;
  /** Removes the form draft with `draftKey` in the same transaction. Never rejects. */
  saveAction(action: UserAction, draftKey?: FormDraftKey): Promise<SaveResult>;
  formDrafts: FormDraftService;
  media: MediaService;
  sync: SyncService;
}

type SignOutReason = 'sessionExpired' | 'userInactive';
export type BlockReason =
  'planInactive' | 'planCheckOverdue' | 'storeUnreadable';

export interface SignedInState {
  status: 'signedIn';
  session: Session;
  services: UserServices;
  /** Present from PLAN_WARNING_DAYS without a plan check. */
  remainingOfflineDays?: number;
}

export type SessionState =
  | {status: 'loading'}
  /** `reason` is absent unless the server ended the session. */
  | {status: 'signedOut'; reason?: SignOutReason}
  | {status: 'blocked'; reason: BlockReason}
  | SignedInState;

export interface UnsentWork {
  serverUrl: string;
  /** Absent after the user's erasure. */
  email?: string;
  actionCount: number;
}

export type ServerUrlResult = 'saved' | 'insecure' | 'invalid';

export interface SessionService {
  state: StoreApi<SessionState>;
  serverUrl: StoreApi<string | undefined>;
  /** Loads the stored session and opens its store. Never rejects. */
  restoreSession(): Promise<void>;
  setServerUrl(text: string): Promise<ServerUrlResult>;
  /** Rejects with ApiError. */
  signIn(email: string, password: string): Promise<void>;
  startSession(response: SessionResponse): Promise<void>;
  signOut(): Promise<void>;
  /** Checks the plan if that is due, and blocks or unblocks entry. Never rejects. */
  checkAccess(): Promise<void>;
  /** Lists the users of this device who have pending actions. */
  listUnsentWork(): Promise<UnsentWork[]>;
  /** Releases the open store without signing out. */
  closeSession(): void;
}
