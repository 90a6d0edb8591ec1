import { expect, test } from './support/fixtures';
import { button, byId, byText, expectAccessible, signIn, startProject } from './support/steps';

test.beforeEach(async ({ page, newMaker }) => {
  await signIn(page, await newMaker());
  await startProject(page);
  await byId(page, 'tab-materials').click();
});

test('the cart gets only what is not ticked, and only once', async ({ page }) => {
  await expect(byId(page, 'material-yarn').first()).toContainText(
    /Hearth Worsted, Moss.*5 skeins.*910 yd \(832 m\)/,
  );
  await expectAccessible(page);
  await byId(page, 'material-yarn').last().getByRole('checkbox').click();
  await byId(page, 'add-needed').click();
  await byId(page, 'add-needed').click();
  await button(page, 'View cart').click();
  await expect(byText(page, /^5 items$/)).toBeVisible();
  await expect(byText(page, 'Oatmeal')).toHaveCount(0);
});

test('under 10 % spare, one more skein is offered', async ({ page }) => {
  await expect(byId(page, 'material-yarn').first()).toContainText('90 yd spare (9%)');
  await button(page, 'Add 6 skeins').click();
  await button(page, 'View cart').click();
  await expect(byText(page, /^6 items$/)).toBeVisible();
});

test('the dye lot is kept, and Buy more opens on this project’s colour', async ({ page }) => {
  await byId(page, 'dye-lot').last().pressSequentially('Lot 42 B');
  await page.reload();
  await expect(byId(page, 'dye-lot').last()).toHaveValue('Lot 42 B');
  await button(page, 'Buy more').last().click();
  await expect(page.getByRole('radio', { name: /Oatmeal/ })).toBeChecked();
});

test('other yarns of the weight show their own number of skeins', async ({ page }) => {
  await button(page, 'Other yarns').first().click();
  await expect(byId(page, 'substitute').filter({ hasText: 'Cairn Tweed' })).toContainText(
    '6 skeins of 180 yd',
  );
  await expectAccessible(page);
});
