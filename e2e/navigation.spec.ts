import { expect, test } from './support/fixtures';
import { button, byId } from './support/steps';
import { beginProject, expectCount, tap } from './support/workspace';

test('a sheet waits with its screen, and keeps what was typed', async ({ page, newMaker }) => {
  await beginProject(page, newMaker);
  await page.goto('/app/projects');
  await byId(page, 'project-card').click();
  await page.waitForURL(/\/projects\/./);
  await page.goBack();
  await button(page, /^Options for/).click();
  await button(page, 'Rename').click();
  await byId(page, 'project-name').fill('Gift');

  await page.goForward();
  await tap(page);
  await page.keyboard.press('ArrowUp');
  await expectCount(page, 2);
  await page.goBack();
  await expect(button(page, 'Save name')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save name').click();
  await expect(byId(page, 'project-card')).toHaveText(/Gift.*2 rows/);
});
