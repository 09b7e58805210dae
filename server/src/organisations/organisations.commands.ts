import {randomUUID} from 'node:crypto';
import {
  currencySchema,
  idSchema,
  LANGUAGES,
  nameSchema,
  timeZoneSchema,
  userFieldsSchema,
} from '@frondlet/core/documents';
import {Option, type Command} from 'commander';
import {findAccountByEmail} from '../auth/accounts.repository';
import {
  createOptionParser,
  printValues,
  runWithDatabase,
} from '../cli/cli.utils';
import {runDocumentTransaction} from '../documents';
import {loadEnvironment, parseVariables, variablesSchema} from '../settings';
import {StartupError} from '../StartupError';
import {issueInvitation} from '../users/invitations.service';
import {
  insertOrganisation,
  listOrganisations,
  updateOrganisation,
  type NewOrganisation,
} from './organisations.service';
import {assertKnownRegionalSettings} from './regionalSettings';

interface InvitationOptions {
  adminEmail: string;
  json?: boolean;
}

const parseEmail = createOptionParser(userFieldsSchema.shape.email);
const parseId = createOptionParser(idSchema);

/** With `newOrganisation`, first creates it under `orgId` in the same transaction. */
async function inviteAdmin(
  orgId: string,
  {adminEmail: email, json}: InvitationOptions,
  newOrganisation?: NewOrganisation,
): Promise<void> {
  const {PUBLIC_URL: publicUrl, TOKEN_SECRET: tokenSecret} = parseVariables(
    variablesSchema.pick({
      DATABASE_URL: true,
      PUBLIC_URL: true,
      TOKEN_SECRET: true,
    }),
    loadEnvironment(),
  );
  const {invitationCode, invitationUrl} = await runWithDatabase(database =>
    runDocumentTransaction(database, orgId, async transaction => {
      const account = await findAccountByEmail(transaction.database, email);
      if (account) {
        throw new StartupError(
          `--admin-email ${email} already has an account in orgId=${account.orgId}`,
        );
      }
      if (newOrganisation) {
        await assertKnownRegionalSettings(
          transaction.database,
          newOrganisation,
        );
        await insertOrganisation(transaction, newOrganisation);
      }
      return issueInvitation(
        transaction,
        {publicUrl, tokenSecret},
        {email, role: 'admin'},
      );
    }),
  );
  printValues({orgId, invitationCode, invitationUrl}, json);
}

export default function registerOrganisationCommands(program: Command): void {
  program
    .command('create-organisation')
    .description(
      'create an organisation with an active plan and invite its first admin',
    )
    .requiredOption('--name <name>', 'its name', createOptionParser(nameSchema))
    .requiredOption('--admin-email <email>', 'the first admin', parseEmail)
    .requiredOption(
      '--time-zone <zone>',
      'IANA name, such as Europe/Berlin',
      createOptionParser(timeZoneSchema),
    )
    .requiredOption(
      '--currency <code>',
      'ISO 4217 code, such as EUR',
      createOptionParser(currencySchema),
    )
    .addOption(
      new Option('--language <code>', 'language of mails and PDFs').choices(
        LANGUAGES,
      ),
    )
    .option('--json', 'print the result as JSON')
    .action(
      ({adminEmail, json, ...fields}: InvitationOptions & NewOrganisation) =>
        inviteAdmin(randomUUID(), {adminEmail, json}, fields),
    );

  program
    .command('invite-admin')
    .description('invite an admin to an existing organisation')
    .requiredOption('--org-id <id>', 'the organisation', parseId)
    .requiredOption('--admin-email <email>', 'the new admin', parseEmail)
    .option('--json', 'print the result as JSON')
    .action((options: InvitationOptions & {orgId: string}) =>
      inviteAdmin(options.orgId, options),
    );

  program
    .command('set-plan')
    .description("activate or deactivate an organisation's plan")
    .requiredOption('--org-id <id>', 'the organisation', parseId)
    .addOption(
      new Option('--active <value>', 'the new planActive')
        .choices(['true', 'false'])
        .makeOptionMandatory(),
    )
    .action(async ({orgId, active}: {orgId: string; active: string}) => {
      const {name, planActive} = await runWithDatabase(database =>
        updateOrganisation(database, {orgId}, {planActive: active === 'true'}),
      );
      printValues({orgId, name, planActive});
    });

  program
    .command('list-organisations')
    .description('list the organisations with their ids and plans')
    .action(async () => {
      console.table(await runWithDatabase(listOrganisations));
    });
}
