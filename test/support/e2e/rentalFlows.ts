import {expect, type Locator, type Page} from '@playwright/test';
import {createTestImage} from '../server';
import {getButton} from './page.utils';

export function getSignaturePad(page: Page): Locator {
  return page.getByRole('img', {name: 'Signature pad'});
}

/** Does nothing on desktop, where a step form is one page. */
export async function goToNextStep(page: Page): Promise<void> {
  if ((page.viewportSize()?.width ?? 0) < 900) {
    await getButton(page, 'Next').click();
  }
}

export async function chooseCustomer(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name: /^Customer:/}).click();
  await page.getByRole('radio', {name}).click();
}

export async function addPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From library').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTestImage(),
  });
  await expect(page.getByRole('button', {name: 'Photo 1 of 1'})).toBeVisible();
}

export async function rateCondition(
  scope: Page | Locator,
  plantRating = 'Good',
  potRating = 'Intact',
): Promise<void> {
  await scope.getByRole('radio', {name: plantRating}).click();
  await scope.getByRole('radio', {name: potRating}).click();
}

/** Draws a wave from 10% to 90% of the pad's width, around `heightFraction` of its height. */
export async function drawStroke(
  page: Page,
  heightFraction = 0.5,
): Promise<void> {
  const pad = getSignaturePad(page);
  await pad.evaluate(element => element.scrollIntoView({block: 'center'}));
  const {x, y, width, height} = (await pad.boundingBox())!;
  await page.mouse.move(x + width * 0.1, y + height * heightFraction);
  await page.mouse.down();
  for (const [index, offset] of [-0.15, 0.15, -0.15, 0].entries()) {
    await page.mouse.move(
      x + width * (0.3 + index * 0.2),
      y + height * (heightFraction + offset),
    );
  }
  await page.mouse.up();
}

export async function signAndComplete(page: Page): Promise<void> {
  await page.getByLabel('Printed name').fill('Robin Signer');
  await drawStroke(page);
  await getButton(page, 'Complete').click();
  await expect(getSignaturePad(page)).toBeHidden();
}
