import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import sharp from 'sharp';
import {
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
  pullDocument,
  pushItems,
} from '../support/documents';
import {
  DESKTOP,
  expect,
  getButton,
  inspectScreen,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {createTestImage} from '../support/server';

function getPastInstant(dayCount: number) {
  return subDays(new Date(), dayCount).toISOString();
}

async function pickFromLibrary(page: Page, images: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From library').click();
  await (
    await fileChooser
  ).setFiles(
    images.map((buffer, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

test('acceptance check 1: Empty start', async ({page, organisation}) => {
  await signIn(page, organisation.admin);
  await expect(
    page.getByText('No plants yet – add your first plant'),
  ).toBeVisible();
  await expect(page.getByRole('link', {name: 'Add plant'})).toBeVisible();
  await inspectScreen(page, 'plants-empty');
});

test('acceptance check 2: Add a plant', async ({
  page,
  organisation,
  server,
}) => {
  const codeInput = page.getByRole('textbox', {name: 'Code'});
  await signIn(page, organisation.staff);
  await page.getByRole('link', {name: 'Add plant'}).click();
  await codeInput.fill('P-001');
  await getButton(page, /^Species:/).click();
  await getButton(page, 'Add species').click();
  await page.getByRole('textbox', {name: 'Common name'}).fill('Ficus');
  await inspectScreen(page, 'species-inline');
  await page.getByRole('dialog').getByRole('button', {name: 'Save'}).click();
  await expect(getButton(page, 'Species: Ficus')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'P-001'})).toBeVisible();
  await saveScreenshot(page, 'plant-new');
  await getButton(page, 'Go back').click();
  await expect(page.getByRole('link', {name: 'P-001'})).toHaveText(
    /Ficus.*Available/,
  );

  await test.step('a duplicate code is refused under its field', async () => {
    await page.getByRole('link', {name: 'Add plant'}).click();
    await codeInput.fill(' p-001 ');
    await getButton(page, /^Species:/).click();
    await page.getByRole('radio', {name: 'Ficus'}).click();
    await getButton(page, 'Save').click();
    await expect(codeInput.locator('../..').getByRole('alert')).toHaveText(
      'Another plant already has this code.',
    );
    await expect(codeInput).toBeFocused();
    await inspectScreen(page, 'plant-duplicate');
  });

  await expect(async () => {
    const {rows} = await server.pool.query(
      'SELECT code, status FROM plants WHERE org_id = $1',
      [organisation.orgId],
    );
    expect(rows).toEqual([{code: 'P-001', status: 'available'}]);
  }).toPass();
});

test('P-2 sorts before P-10, filters survive a reload, and Enter opens a code', async ({
  page,
  organisation,
}) => {
  const ficus = buildSpecies();
  const palm = buildSpecies({commonName: 'Areca palm'});
  const plants = [
    buildPlant({
      code: 'P-10',
      speciesId: palm.id,
      createdAt: getPastInstant(1),
    }),
    buildPlant({code: 'P-2', speciesId: ficus.id}),
    buildPlant({code: 'P-1', speciesId: ficus.id}),
  ];
  await pushItems(organisation.admin.client, [
    ...[ficus, palm].map(species => createUpsertItem('species', species)),
    ...plants.map(plant => createUpsertItem('plants', plant)),
  ]);
  const codes = page.getByRole('link').getByText(/^P-\d+$/);
  await signIn(page, organisation.staff);
  await expect(codes).toHaveText(['P-1', 'P-2', 'P-10']);

  await getButton(page, 'Filter and sort').click();
  await getButton(page, 'Code, ascending').click();
  await getButton(page, /^Species:/).click();
  await page.getByRole('radio', {name: 'Ficus'}).click();
  await inspectScreen(page, 'plants-filter-sheet');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', {name: 'Available: 3'}).click();
  await expect(page).toHaveURL(/status=available/);
  await page.reload();
  await expect(codes).toHaveText(['P-2', 'P-1']);
  await inspectScreen(page, 'plants-filtered');

  await page.getByRole('searchbox').pressSequentially('p-10\n');
  await expect(page.getByRole('heading', {name: 'P-10'})).toBeVisible();
});

test('photos are resized to 1600 px and open in a second browser’s gallery', async ({
  page,
  organisation,
  openPage,
}) => {
  const {client} = organisation.admin;
  const {species, plant} = buildMasterData();
  await pushItems(client, [
    createUpsertItem('species', species),
    createUpsertItem('plants', {...plant, createdAt: getPastInstant(1)}),
  ]);
  await signIn(page, organisation.staff, `/app/plants/${plant.id}/edit`);
  await pickFromLibrary(page, [
    await createTestImage({width: 3000, height: 4000}),
  ]);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Shutter').click();
  await expect(
    page.getByRole('heading', {name: '3 of 10 photos'}),
  ).toBeVisible();
  await inspectScreen(page, 'camera');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: plant.code})).toBeVisible();
  // The name has no upload state once the photo has uploaded.
  await expect(getButton(page, /^Photo \d of 3$/)).toHaveCount(3);
  const storedPlant = await pullDocument(client, 'plants', plant.id);
  const {data} = await client.get(`/media/${storedPlant?.photoIds[0]}`, {
    responseType: 'arraybuffer',
  });
  expect(await sharp(data).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
  await saveScreenshot(page, 'plant-photos');

  await getButton(page, 'Photo 1 of 3').click();
  await expect(page.getByRole('heading', {name: 'Photo 1 of 3'})).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  // The compositor drops a gesture that starts before it has received the gallery's first frame.
  await expect(async () => {
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{x: 350, y: 300}],
    });
    for (const x of [300, 200, 100, 40]) {
      await devtools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{x, y: 300}],
      });
    }
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await expect(
      page.getByRole('heading', {name: /Photo [23] of 3/}),
    ).toBeVisible({timeout: 3_000});
  }).toPass({timeout: 30_000});

  const officePage = await openPage(DESKTOP);
  await signIn(officePage, organisation.admin, `/app/plants/${plant.id}`);
  await getButton(officePage, 'Photo 2 of 3').click();
  const gallery = officePage.getByRole('dialog', {name: 'Photo gallery'});
  await expect(gallery.getByAltText('Photo 2 of 3')).toBeInViewport({
    ratio: 0.9,
  });
  for (const [key, expectedName] of [
    ['ArrowRight', 'Photo 3 of 3'],
    ['ArrowRight', 'Photo 1 of 3'],
    ['ArrowLeft', 'Photo 3 of 3'],
  ] as const) {
    await officePage.keyboard.press(key);
    await expect(gallery.getByRole('heading')).toHaveText(expectedName);
    await expect(gallery.getByAltText(expectedName)).toBeInViewport({
      ratio: 0.9,
    });
  }
  await inspectScreen(officePage, 'gallery');
  await officePage.keyboard.press('Escape');
  await expect(gallery).toBeHidden();
  await saveScreenshot(officePage, 'plant-photos');

  await page.goto('/app/plants');
  const thumbnail = page.getByRole('link', {name: plant.code}).locator('img');
  expect(await thumbnail.boundingBox()).toMatchObject({width: 40, height: 40});
});

test.describe('without camera permission', () => {
  test.use({permissions: []});

  test('the library is offered, and an eleventh photo is refused', async ({
    page,
    organisation,
  }) => {
    const photos = getButton(page, /^Photo \d+ of/);
    await signIn(page, organisation.staff, '/app/plants/new');
    await getButton(page, 'Take photo').click();
    await expect(
      page.getByText('isn’t allowed to use the camera'),
    ).toBeVisible();
    await saveScreenshot(page, 'camera-denied');

    await pickFromLibrary(page, [Buffer.from('not an image')]);
    await expect(page.getByText('A photo couldn’t be added')).toBeVisible();
    await pickFromLibrary(page, Array(11).fill(await createTestImage()));
    await expect(photos).toHaveCount(10);
    await expect(page.getByText('so 1 photo was left out')).toBeVisible();
    await getButton(page, 'From library').click();
    await expect(page.getByText('Remove one to add another')).toBeVisible();
    await inspectScreen(page, 'photos-limit');
    await getButton(page, 'Remove photo 10').click();
    await expect(photos).toHaveCount(9);
  });
});

test('record pages with the longest names fit 360 px and are accessible', async ({
  page,
  organisation,
  monitor,
}) => {
  // GET /media answers 404 for a photo that its device has not uploaded.
  monitor.allowHttpStatus(404);
  const {species, plant, customer, parties} = buildMasterData();
  const createdAt = getPastInstant(4);
  const name = 'Donaudampfschifffahrtsgesellschaftskapitän & Partner '.repeat(
    3,
  );
  const firstHandover = buildHandover({
    ...parties,
    signedAt: getPastInstant(3),
  });
  await pushItems(organisation.admin.client, [
    createUpsertItem('species', {
      ...species,
      commonName: name.slice(0, 80),
      botanicalName: name,
    }),
    createUpsertItem('plants', {
      ...plant,
      createdAt,
      code: 'W'.repeat(20),
      notes: name,
      photoIds: [randomUUID()],
    }),
    createUpsertItem('customers', {
      ...customer,
      createdAt,
      name,
      contact: 'Reception, +44 117 496 0000',
      email: `${'accounts'.repeat(7)}@example.test`,
      billingAddress: name,
    }),
    ...createRentalItems(firstHandover),
    ...createRentalItems(
      buildReturn(firstHandover.rental, {
        returnDate: '2026-03-10',
        returnedAt: getPastInstant(2),
      }),
    ),
    ...createRentalItems(
      buildHandover({
        ...parties,
        placement: name,
        startDate: '2026-03-20',
        signedAt: getPastInstant(1),
      }),
    ),
  ]);

  async function checkNarrowPage(heading: string, screenshotName: string) {
    await expect(page.getByRole('heading', {name: heading})).toBeVisible();
    const overflowingNames = await page
      .locator('a:visible, button:visible, input:visible')
      .evaluateAll(controls =>
        controls
          .filter(control => control.getBoundingClientRect().right > 360)
          .map(control => control.textContent),
      );
    expect(overflowingNames).toEqual([]);
    await inspectScreen(page, screenshotName);
  }

  await page.setViewportSize({width: 360, height: 1900});
  await signIn(page, organisation.admin);
  await page.getByRole('link', {name: 'WWW'}).click();
  await expect(getButton(page, /Not uploaded yet/)).toBeVisible();
  await expect(page.getByRole('link', {name: 'Collected from'})).toContainText(
    '25.00',
  );
  await checkNarrowPage('History', 'long-plant');
  await page.getByRole('link', {name: /^Donau/}).click();
  await checkNarrowPage('Rentals · 2', 'long-customer');
  await page.setViewportSize({width: 360, height: 640});
  await page.getByRole('link', {name: 'Edit'}).click();
  await checkNarrowPage('Edit customer', 'long-customer-form');
  await page.goto('/app/customers');
  await checkNarrowPage('Customers', 'long-customers');
  await page.goto('/app/species');
  await checkNarrowPage('Species', 'long-species');
  await page.getByRole('link', {name: 'Donau'}).click();
  await checkNarrowPage('Donau', 'long-species-form');
});
