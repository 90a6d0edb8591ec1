import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layout';
import { expectAccessible, untilStill } from './support/steps';
import { TOURS } from './support/tour';

const OWNED = ['fernhill-sweater', 'market-day-tote', 'farmhouse-towels', 'everyday-two-ply'];

const DEVICES = [
  { name: 'phone', width: 390, height: 844, withAxe: true },
  { name: 'narrow phone', width: 320, height: 568 },
  { name: 'phone on its side', width: 844, height: 390 },
  { name: 'tablet at night', width: 1024, height: 768, colorScheme: 'dark' },
  { name: 'text at 200 %', width: 390, height: 844, fontSize: 32 },
];

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const { name, width, height, colorScheme, fontSize = 16, withAxe } of DEVICES) {
  for (const [part, tour] of Object.entries(TOURS)) {
    test(`${name}: ${part}`, async ({ newDevice, newMaker }, { outputDir }) => {
      const page = await newDevice({ viewport: { width, height }, colorScheme, serviceWorkers: 'block' });
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });

      async function look(screen) {
        await untilStill(page);
        await page.screenshot({ path: `${outputDir}/${screen}.png` });
        await expect
          .soft(async () => expect(await page.evaluate(layoutFaults), screen).toEqual([]))
          .toPass({ timeout: 3_000 });
        if (withAxe) await expectAccessible(page);
      }
      await tour({ page, maker: await newMaker(OWNED), look });
    });
  }
}
