import type {
  RentalCorrection,
  RunPreview,
  RunRequest,
  RunResult,
  RunScope,
  StatementDetail,
  StatementPage,
} from '@frondlet/core/billing';
import type {Customer, Rental} from '@frondlet/core/documents';
import {expect} from 'expect';
import {
  buildReturn,
  createRentalItems,
  listOutcomes,
  pushItems,
} from '../../support/documents';
import {buildSite} from '../../support/documents/siteBuilder';
import type {TestOrganisation} from '../../support/server';

const REQUIRE_SUCCESS = {validateStatus: (status: number) => status === 200};

export type BillingFixture = ReturnType<typeof createBillingFixture>;

export function createBillingFixture(organisation: TestOrganisation) {
  const {client} = organisation.admin;
  let siteCount = 0;

  async function pushAccepted(items: unknown[]): Promise<void> {
    expect(listOutcomes(await pushItems(client, items))).toEqual(
      items.map(() => 'ok'),
    );
  }

  async function getData<Data>(path: string, params?: object): Promise<Data> {
    return (await client.get(path, {params, ...REQUIRE_SUCCESS})).data;
  }

  return {
    ...organisation,
    client,
    pushAccepted,
    /** Creates a customer whose plants are out at 2.50 a day from 20 February 2026. */
    async createSite(customer: Partial<Customer> = {}, plantCount = 1) {
      siteCount += 1;
      const site = buildSite({
        plantCount,
        customer,
        codePrefix: `P-${siteCount}0`,
        getRentalFields: () => ({startDate: '2026-02-20'}),
      });
      await pushAccepted(site.items);
      const rentals = site.handovers.map(handover => handover.rental);
      return {...site, rentals, rental: rentals[0]!};
    },
    returnRental: (rental: Rental, returnDate: string) =>
      pushAccepted(createRentalItems(buildReturn(rental, {returnDate}))),
    correctRental: (rentalId: string, correction: Partial<RentalCorrection>) =>
      client.post(`/rentals/${rentalId}/corrections`, {
        reason: 'Typing mistake',
        ...correction,
      }),
    async runBilling(periodEndDate?: string, options?: RunRequest) {
      const {data} = await client.post<RunResult>(
        '/billing/runs',
        {periodEndDate, ...options},
        REQUIRE_SUCCESS,
      );
      return data.statements;
    },
    voidStatement: (id: string | null, reason = 'Wrong period') =>
      client.post(`/billing/statements/${id}/void`, {reason}),
    previewRun: (scope: RunScope) =>
      getData<RunPreview>('/billing/preview', scope),
    listStatements: (query?: object) =>
      getData<StatementPage>('/billing/statements', query),
    getStatement: (id: string | null) =>
      getData<StatementDetail>(`/billing/statements/${id}`),
    async downloadFile(path: string, params?: object): Promise<Buffer> {
      const config = {params, responseType: 'arraybuffer' as const};
      return (await client.get(path, {...config, ...REQUIRE_SUCCESS})).data;
    },
  };
}
