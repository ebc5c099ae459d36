import { AxeBuilder } from "@axe-core/playwright";
import type { Locator } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { visitScreens } from "./support/visit-screens";

/** Runs in the page. As on a phone, the 11 px text of the tab bar does not scale. */
function doubleTextSize() {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):(?!11px)([\d.]+)px/g,
      (_, name, size) => `${name}:${2 * size}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

/** Runs in the page. Finds text that overflows its box or the screen, and small targets. */
function findLayoutFaults() {
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const clippedTexts = [...document.querySelectorAll("[dir=auto]")]
    .filter(isShown)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        left < 0 ||
        right > innerWidth ||
        element.scrollWidth > element.clientWidth + 1
      );
    });
  const smallTargets = [
    ...document.querySelectorAll(
      "button, input, a, [aria-checked], [role=link]",
    ),
  ]
    .filter(isShown)
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44;
    });
  return [...clippedTexts, ...smallTargets].map(
    (element) => element.ariaLabel ?? element.textContent,
  );
}

async function activateByKeyboard(target: Locator, key = "Enter") {
  const { keyboard } = target.page();
  await target.waitFor();
  for (let pressCount = 0; pressCount < 60; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement))
      break;
    await keyboard.press("Tab");
  }
  await expect(target).toBeFocused();
  await keyboard.press(key);
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });

    await visitScreens(app, async (screenName) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(
          ({ id, nodes }) =>
            `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
      expect.soft(seriousViolations, screenName).toEqual([]);
    });
  });
}

test("at 320 px and double text size, no screen cuts text off or shrinks a target", async ({
  app,
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 720 });
  await page.addInitScript(doubleTextSize);

  await visitScreens(app, async (screenName) => {
    expect.soft(await page.evaluate(findLayoutFaults), screenName).toEqual([]);
    await page.screenshot({
      path: test.info().outputPath(`${screenName}.png`),
    });
  });

  await expect(app.getHeading("Import result")).toHaveCSS("font-size", "48px");
});

test("a show can be starred, ticked and recoloured by keyboard alone", async ({
  app,
  page,
}) => {
  await app.openRoute("/");

  await activateByKeyboard(app.getButton("Search"));
  await activateByKeyboard(app.getButton("Star The Night Office"));
  await activateByKeyboard(app.getButton("Close"));
  await activateByKeyboard(
    page.getByRole("tab", { name: "To Watch" }),
    "Space",
  );
  await activateByKeyboard(app.getTick("season 2, episode 1"), "Space");
  await activateByKeyboard(app.getButton(/^The Night Office.*unwatched/));
  await activateByKeyboard(app.getButton("Colour: Red"));
  await activateByKeyboard(page.getByRole("radio", { name: "Teal" }), "Space");

  await expect(app.getButton("Colour: Teal")).toBeVisible();
  await expect(app.getText("1 of 4 watched")).toBeVisible();
});

test("with reduced motion, a sheet appears without sliding", async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.starShows("The Night Office");
  await app.openShow("The Night Office");
  const visiblePositions = await page.evaluateHandle(() => {
    const positions = new Set<number>();
    new MutationObserver(() => {
      const top = document
        .querySelector("[aria-modal] [role=heading]")
        ?.getBoundingClientRect().top;
      if (top && top < innerHeight) positions.add(Math.round(top));
    }).observe(document.body, { attributes: true, subtree: true });
    return positions;
  });

  await app.pressButton("Colour: Red");
  // A click would scroll the sheet into view before it has opened.
  await expect(app.getHeading("Colour")).toBeInViewport();
  await app.selectOption("Teal");

  expect(await visiblePositions.evaluate(({ size }) => size)).toBe(1);
});
