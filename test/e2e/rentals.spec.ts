import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import {parseStrokes} from '@frondlet/core/signatures';
import {pullAllPages, pushItems} from '../support/documents';
import {buildStock} from '../support/documents/stock';
import {
  DESKTOP,
  expect,
  expectAccessible,
  getButton,
  PHONE,
  signIn,
  test,
} from '../support/e2e';
import {
  addPhoto,
  chooseCustomer,
  drawStroke,
  getSignaturePad,
  goToNextStep,
  rateCondition,
  signAndComplete,
} from '../support/e2e/rentalFlows';
import type {TestOrganisation} from '../support/server';
import {STABLE_DATE_TIME_ZONE} from '../support/timeZones';

const LAST_YEAR = new Date().getFullYear() - 1;

test.use({timezoneId: STABLE_DATE_TIME_ZONE});

async function pullDocuments({admin}: TestOrganisation) {
  return (await pullAllPages(admin.client)).changes;
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true}).first();
}

for (const [layoutName, layout] of Object.entries({PHONE, DESKTOP})) {
  test.describe(`${layoutName} in America/Los_Angeles`, () => {
    test.use({...layout, timezoneId: 'America/Los_Angeles'});

    test('acceptance check 3: Signature required; acceptance check 4: Completed rental; acceptance check 5: Return amount', async ({
      page,
      organisation,
      openPage,
    }) => {
      const stock = buildStock(1);
      await pushItems(organisation.admin.client, stock.items);
      const plantPath = `/app/plants/${stock.getPlantId('P-001')}`;
      await signIn(page, organisation.staff, plantPath);
      const completeButton = getButton(page, 'Complete');
      const summary = page.getByLabel('What the customer confirms');

      await test.step('acceptance check 3: Signature required', async () => {
        await page.getByRole('link', {name: 'Rent out'}).click();
        await chooseCustomer(page, 'Harbour Hotel');
        await expectAccessible(page);
        await goToNextStep(page);
        await page.getByLabel('Start date').fill(`${LAST_YEAR}-03-01`);
        await getButton(page, '1 month').click();
        await page.getByLabel('Daily rate').fill('2.50');
        await expect(page.getByLabel('Delivery location')).toHaveValue(
          /Bristol/,
        );
        await goToNextStep(page);
        await addPhoto(page);
        await rateCondition(page);
        await page.getByLabel('Printed name').fill('Robin Signer');
        await expect(summary).toContainText('P-001 · Ficus');
        await expect(summary).toContainText(
          `1 Mar ${LAST_YEAR} – 31 Mar ${LAST_YEAR} €2.50 a day Plant: Good · Pot: Intact`,
        );
        await expect(page.getByText('Still needed: signature')).toBeVisible();
        await expect(completeButton).toBeDisabled();
        await expectAccessible(page);
      });

      await test.step('acceptance check 4: Completed rental', async () => {
        await drawStroke(page);
        await completeButton.evaluate((button: HTMLElement) => {
          button.click();
          button.click();
        });
        await expect(page).toHaveURL(plantPath);
        await expect(getVisibleText(page, 'Rented')).toBeVisible();
        await expect(getVisibleText(page, 'Harbour Hotel')).toBeVisible();
        await expect
          .poll(() => pullDocuments(organisation))
          .toMatchObject({
            plants: [{status: 'rented', rentalCount: 1}],
            conditionEntries: [{plantRating: 'good', potRating: 'intact'}],
            rentals: [
              {
                state: 'active',
                dailyRate: '2.50',
                deliveryLocation: {source: 'gps'},
                outSignature: {snapshot: {customerName: 'Harbour Hotel'}},
              },
            ],
          });
      });

      await test.step('acceptance check 5: Return amount', async () => {
        await page.getByRole('link', {name: /^Collect/}).click();
        await page.getByLabel('Return date').fill(`${LAST_YEAR}-03-10`);
        await addPhoto(page);
        await rateCondition(page, 'Fair', 'Damaged');
        await expect(summary).toContainText(
          `1 Mar ${LAST_YEAR} – 10 Mar ${LAST_YEAR}`,
        );
        await expect(summary).toContainText('Amount due€25.00');
        await expectAccessible(page);
        await signAndComplete(page);
        await expect(getVisibleText(page, 'Available')).toBeVisible();
        await expect
          .poll(() => pullDocuments(organisation))
          .toMatchObject({
            plants: [{status: 'available', rentalCount: 1}],
            rentals: [{state: 'returned', amountDue: '25.00'}],
          });
      });

      await test.step('a second browser shows the record and the amount', async () => {
        const rental = (await pullDocuments(organisation)).rentals[0]!;
        await expect(async () => {
          const [image] = await Promise.all(
            [rental.returnSignature?.imageId, ...rental.returnPhotoIds].map(
              async mediaId => {
                const {data} = await organisation.admin.client.get(
                  `/media/${mediaId}`,
                  {responseType: 'arraybuffer'},
                );
                return sharp(data).metadata();
              },
            ),
          );
          expect(image).toMatchObject({format: 'png', width: 600, height: 300});
        }).toPass();
        const officePage = await openPage(DESKTOP);
        await signIn(
          officePage,
          organisation.admin,
          `/app/rentals/${rental.id}`,
        );
        await expect(getVisibleText(officePage, '€25.00')).toBeVisible();
        await expect(
          getVisibleText(officePage, `1 Mar ${LAST_YEAR}`),
        ).toBeVisible();
        await expect(getVisibleText(officePage, 'Damaged')).toBeVisible();
        await expect(
          officePage.getByRole('img', {name: 'Signature of Robin Signer'}),
        ).toHaveCount(2);
        await expectAccessible(officePage);
      });
    });
  });
}

test('a saved draft keeps the rate 2,50, and its strokes survive scrolling, resizing and a reload', async ({
  page,
  organisation,
  openPage,
}) => {
  const stock = buildStock(1);
  await pushItems(organisation.admin.client, stock.items);
  const officePage = await openPage(DESKTOP);
  await signIn(
    officePage,
    organisation.admin,
    `/app/rentals/new?plantId=${stock.getPlantId('P-001')}`,
  );
  await chooseCustomer(officePage, 'Harbour Hotel');
  await getButton(officePage, '1 week').click();
  await officePage.getByLabel('Daily rate').pressSequentially('2,50');
  await expect(officePage.getByLabel('Delivery location')).toHaveValue(
    /Bristol/,
  );
  await getButton(officePage, 'Save draft').click();
  await expect
    .poll(() => pullDocuments(organisation))
    .toMatchObject({
      rentals: [
        {state: 'draft', dailyRate: '2.50', deliveryLocation: {source: 'none'}},
      ],
    });

  await signIn(page, organisation.staff, '/app/rentals');
  await page.getByRole('link', {name: /Draft · P-001/}).click();
  await goToNextStep(page);
  await expect(page.getByLabel('Daily rate')).toHaveValue('2.50');
  await expectAccessible(page);
  await goToNextStep(page);
  await addPhoto(page);
  await rateCondition(page);
  await page.getByLabel('Printed name').fill('Robin Signer');

  const pad = getSignaturePad(page);
  const ink = pad.locator('path');
  const completeButton = getButton(page, 'Complete');
  await pad.tap();
  await expect(completeButton).toBeDisabled();
  await drawStroke(page);
  // A downward touch stroke would scroll the page if the pad did not claim it.
  const padBox = (await pad.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const fraction of [0.1, 0.3, 0.6, 0.9]) {
    await session.send('Input.dispatchTouchEvent', {
      type: fraction === 0.1 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: padBox.x + padBox.width / 2,
          y: padBox.y + padBox.height * fraction,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  expect(await pad.boundingBox()).toEqual(padBox);
  const svgPath = (await ink.getAttribute('d'))!;
  const endPoints = parseStrokes(svgPath).map(stroke =>
    [stroke[0]!, stroke.at(-1)!].flatMap(({x, y}) =>
      [x, y].map(coordinate => Math.round(coordinate / 10) * 10),
    ),
  );
  expect(endPoints).toEqual([
    [60, 150, 540, 150],
    [300, 30, 300, 270],
  ]);

  await page.getByText('Handover photos').scrollIntoViewIfNeeded();
  await page.setViewportSize(DESKTOP.viewport);
  await expect(page.getByLabel('Daily rate')).toBeVisible();
  await expect(ink).toHaveAttribute('d', svgPath);
  await page.setViewportSize(PHONE.viewport);
  await expect(page.getByLabel('Daily rate')).toBeHidden();
  await page.reload();
  await expect(ink).toHaveAttribute('d', svgPath);
  await expect(page.getByRole('button', {name: 'Photo 1 of 1'})).toBeVisible();
  await expect(completeButton).toBeEnabled();

  await page.getByRole('radio', {name: 'Fair'}).click();
  await expect(page.getByText(/the signature was cleared/)).toBeVisible();
  await expect(completeButton).toBeDisabled();
  await drawStroke(page);
  await expect(completeButton).toBeEnabled();
  await getButton(page, 'Clear').click();
  await expect(completeButton).toBeDisabled();

  await signAndComplete(page);
  await expect
    .poll(() => pullDocuments(organisation))
    .toMatchObject({
      rentals: [
        {
          state: 'active',
          dailyRate: '2.50',
          lenderUserId: organisation.staff.id,
          outSignature: {snapshot: {plantRating: 'fair'}},
        },
      ],
    });
});

test('acceptance check 6: Overdue rental; acceptance check 9: Sorting', async ({
  page,
  organisation,
}) => {
  const today = getDateInTimeZone(
    Date.now(),
    organisation.organisation.timeZone,
  );
  const stock = buildStock(3);
  for (const [code, startOffset, returnOffset] of [
    ['P-001', -20, -1],
    ['P-002', -30, 0],
    ['P-003', -10, 30],
  ] as const) {
    stock.addRental(code, {
      startDate: addCalendarDays(today, startOffset),
      plannedReturnDate: addCalendarDays(today, returnOffset),
    });
  }
  await pushItems(organisation.admin.client, stock.items);
  await signIn(page, organisation.staff, '/app/rentals');
  const cards = page.getByRole('link', {name: /Ficus/});

  await test.step('acceptance check 6: Overdue rental', async () => {
    const overdueCard = cards.filter({hasText: 'Overdue'});
    await expect(overdueCard).toHaveText([/P-001/]);
    await expect(overdueCard).toHaveCSS(
      'background-color',
      'rgb(254, 242, 242)',
    );
    await expectAccessible(page);
  });

  await test.step('acceptance check 9: Sorting', async () => {
    const ascendingCodes = [/P-002/, /P-001/, /P-003/];
    for (const expectedCodes of [
      ascendingCodes,
      [...ascendingCodes].reverse(),
    ]) {
      await getButton(page, 'Filter and sort').click();
      await page.getByRole('button', {name: /^Lending date/}).click();
      await expectAccessible(page);
      await getButton(page, 'Done').click();
      await expect(cards).toHaveText(expectedCodes);
    }
  });
});
