import {
  INVITATION_LIFETIME_DAYS,
  type AcceptInvitationRequest,
  type InvitationSummary,
} from '@frondlet/core/auth';
import type {Invitation, InvitationRequest} from '@frondlet/core/users';
import {sql} from 'kysely';
import {findAccountByEmail} from '../auth/accounts.repository';
import {
  createInvalidCodeError,
  findByCode,
  generateCode,
  hashCode,
} from '../auth/codes';
import {hashPassword} from '../auth/passwordHashing';
import {startSession, type Session} from '../auth/sessions.service';
import type {Database} from '../database/database.types';
import {addToCurrentTime, CURRENT_TIME} from '../database/sqlExpressions';
import {runDocumentTransaction, type DocumentTransaction} from '../documents';
import {createNotFoundError} from '../http/ApiError';
import type {ServerContext} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {
  deleteMails,
  listMailStatuses,
  queueMail,
  type MailContext,
} from '../mail/mail.service';
import {loadOrganisation} from '../organisations/organisations.service';
import {createEmailInUseError, insertUser} from './users.service';

const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * 24 * 60 * 60_000;

const INVITATION_COLUMNS = [
  'id',
  'email',
  'role',
  'createdAt',
  'expiresAt',
  sql<boolean>`expires_at <= now()`.as('isExpired'),
] as const;

interface IssuedInvitation {
  invitation: Invitation;
  invitationCode: string;
  invitationUrl: string;
}

/**
 * Queues a mail with a new code, which replaces any earlier code for `email`.
 * An address with an account in another organisation is refused only on
 * acceptance, so that admins cannot probe for other organisations' users.
 */
export async function issueInvitation(
  {database, orgId}: DocumentTransaction,
  settings: MailContext['settings'],
  {email, role}: InvitationRequest,
): Promise<IssuedInvitation> {
  const organisation = await loadOrganisation(database, orgId);
  if ((await findAccountByEmail(database, email))?.orgId === orgId) {
    throw createEmailInUseError();
  }
  const invitationCode = generateCode();
  const invitationUrl = `${settings.publicUrl}/app/accept-invitation?invitationCode=${invitationCode}`;
  const values = {
    role,
    codeHash: hashCode(invitationCode),
    createdAt: CURRENT_TIME,
    expiresAt: addToCurrentTime(INVITATION_LIFETIME_MS),
  };
  const row = await database
    .insertInto('invitations')
    .values({orgId, email, ...values})
    .onConflict(conflict =>
      conflict.columns(['orgId', 'email']).doUpdateSet(values),
    )
    .returning(INVITATION_COLUMNS)
    .executeTakeFirstOrThrow();

  const {invitation: texts, codeHint} = getServerTexts(
    organisation.language,
  ).accounts;
  await deleteMails(database, orgId, 'referenceId', row.id);
  const mail = await queueMail(
    {database, settings},
    {
      orgId,
      referenceId: row.id,
      recipient: email,
      content: {
        subject: texts.subject(organisation.name),
        paragraphs: [texts.introduction(organisation.name)],
        action: {label: texts.action, url: invitationUrl},
        code: {hint: codeHint(settings.publicUrl), value: invitationCode},
        footnote: texts.footnote(INVITATION_LIFETIME_DAYS),
      },
    },
  );
  return {invitation: {...row, mail}, invitationCode, invitationUrl};
}

export async function inviteUser(
  {database, settings}: ServerContext,
  orgId: string,
  request: InvitationRequest,
): Promise<Invitation> {
  const {invitation} = await runDocumentTransaction(
    database,
    orgId,
    transaction => issueInvitation(transaction, settings, request),
  );
  return invitation;
}

export function resendInvitation(
  {database, settings}: ServerContext,
  orgId: string,
  id: string,
): Promise<Invitation> {
  return runDocumentTransaction(database, orgId, async transaction => {
    const request = await transaction.database
      .selectFrom('invitations')
      .select(['email', 'role'])
      .where(({and}) => and({orgId, id}))
      .executeTakeFirstOrThrow(() => createNotFoundError('invitation', id));
    const {invitation} = await issueInvitation(transaction, settings, request);
    return invitation;
  });
}

/** Deletes the matching invitation and its mail. Returns undefined if there is none. */
async function deleteInvitation(
  {database, orgId}: DocumentTransaction,
  filter: {id: string} | {codeHash: Buffer},
): Promise<InvitationRequest | undefined> {
  const invitation = await database
    .deleteFrom('invitations')
    .where(({and}) => and({orgId, ...filter}))
    .returning(['id', 'email', 'role'])
    .executeTakeFirst();
  if (invitation) {
    await deleteMails(database, orgId, 'referenceId', invitation.id);
  }
  return invitation;
}

export async function revokeInvitation(
  {database}: ServerContext,
  orgId: string,
  id: string,
): Promise<void> {
  const invitation = await runDocumentTransaction(
    database,
    orgId,
    transaction => deleteInvitation(transaction, {id}),
  );
  if (!invitation) {
    throw createNotFoundError('invitation', id);
  }
}

export async function listInvitations(
  database: Database,
  orgId: string,
): Promise<Invitation[]> {
  const rows = await database
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('orgId', '=', orgId)
    .orderBy('email')
    .execute();
  const mails = await listMailStatuses(
    database,
    orgId,
    rows.map(({id}) => id),
  );
  const mailsById = new Map(mails.map(mail => [mail.referenceId, mail]));
  return rows.map(row => ({...row, mail: mailsById.get(row.id)}));
}

export function findInvitationByCode(
  context: ServerContext,
  invitationCode: string,
  clientAddress: string,
): Promise<InvitationSummary & {orgId: string}> {
  return findByCode(context, invitationCode, clientAddress, codeHash =>
    context.database
      .selectFrom('invitations')
      .innerJoin('organisations', 'organisations.id', 'invitations.orgId')
      .select([
        'invitations.orgId',
        'name as organisationName',
        'email',
        'role',
      ])
      .where('codeHash', '=', codeHash)
      .where('expiresAt', '>', CURRENT_TIME)
      .executeTakeFirst(),
  );
}

/** A refusal, for an inactive plan or an address in use, leaves the code unused. */
export async function acceptInvitation(
  context: ServerContext,
  {invitationCode, displayName, password}: AcceptInvitationRequest,
  clientAddress: string,
): Promise<Session> {
  const {orgId} = await findInvitationByCode(
    context,
    invitationCode,
    clientAddress,
  );
  const passwordHash = await hashPassword(password);
  return runDocumentTransaction(context.database, orgId, async transaction => {
    const invitation = await deleteInvitation(transaction, {
      codeHash: hashCode(invitationCode),
    });
    if (!invitation) {
      throw createInvalidCodeError();
    }
    const {email, role} = invitation;
    const user = await insertUser(
      transaction,
      {displayName, email, role},
      passwordHash,
    );
    return startSession(transaction, context.settings.tokenSecret, user);
  });
}
