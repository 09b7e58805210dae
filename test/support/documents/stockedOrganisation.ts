import {createTestOrganisation, type TestServer} from '../server';
import {buildMasterData, pushItems} from '.';

/** Creates an organisation with a species, a plant and a customer. */
export async function createStockedOrganisation(server: TestServer) {
  const organisation = await createTestOrganisation(server);
  const masterData = buildMasterData();
  await pushItems(organisation.staff.client, masterData.items);
  return {...organisation, ...masterData};
}
