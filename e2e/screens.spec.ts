import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { populate, screensOf } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { findCoveredFields, findMisfits } from './support/layoutChecks';
import { openAs, sees } from './support/steps';

test.use({ sampleData: true });

const SMALL_PHONE = { width: 320, height: 568 };
// A phone shortens the app by its keyboard, which a shorter window stands in for.
const KEYBOARD_HEIGHT = 260;

for (const role of ['guest', 'supporter', 'newcomer', 'organizer', 'sponsor']) {
  test(`every ${role}'s screen is accessible, and fits 320 points with a keyboard or large text`, async ({
    page,
    server,
  }) => {
    test.slow();
    const [person, ...screens] = screensOf(await populate(server.url))[role];
    for (const [name, url, words, steps] of screens) {
      await page.setViewportSize({ width: 390, height: 844 });
      await (person ? openAs(page, person, url) : page.goto(url));
      await steps?.(page);
      await sees(page, words);
      await expect(
        page
          .getByRole('progressbar', { name: 'Loading' })
          .and(page.locator(':not([data-testid=paged-list] *)')),
      ).toHaveCount(0);
      await page.waitForFunction(
        () =>
          document.fonts.status === 'loaded' &&
          document.getAnimations().every((one) => one.effect.getTiming().iterations === Infinity),
      );
      const shoot = (suffix) =>
        process.env.SCREENSHOT_DIR &&
        page.screenshot({ path: path.join(process.env.SCREENSHOT_DIR, `${name}${suffix}.png`) });
      await shoot('');

      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          name,
        )
        .toEqual([]);

      const findsNone = (check) =>
        expect
          .configure({ soft: true })
          .poll(() => page.evaluate(check), { message: name, timeout: 10_000 })
          .toEqual([]);
      await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
      await findsNone(findCoveredFields);
      await page.setViewportSize(SMALL_PHONE);
      await page.addStyleTag({ content: 'html { font-size: 130% }' });
      await findsNone(findMisfits);
      await shoot('-small');
    }
  });
}
