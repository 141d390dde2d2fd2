import type { Locator, Page } from "@playwright/test";

import { expect } from "./fixtures";

const MAX_TABS = 60;

/** Which key leads towards `target`, and whether a person can see where the focus is. */
function bearings(target: Element) {
  const focused = document.activeElement;
  const { top, bottom } = focused.getBoundingClientRect();
  // A text field shows its caret, and thickens the outline that is drawn around it.
  const isMarked =
    getComputedStyle(focused).outlineStyle !== "none" ||
    focused.matches("input[type=text], input[type=email], input:not([type]), input[type=search], textarea, h1, body");
  const isAhead = focused.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_FOLLOWING;
  return {
    key: focused === target ? null : isAhead ? "Tab" : "Shift+Tab",
    unseen: isMarked && bottom > 0 && top < innerHeight ? null : focused.outerHTML.slice(0, 300),
  };
}

/** A person with no mouse. Every control is reached by Tab, and the focus must show at each stop on the way. */
export function byKeyboard(page: Page) {
  const { keyboard } = page;
  const find = (role: Parameters<Page["getByRole"]>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).last();

  async function reach(target: Locator) {
    await expect(target).toBeEnabled();
    const element = await target.elementHandle();
    for (let tabs = 0; tabs < MAX_TABS; tabs++) {
      const { key, unseen } = await element.evaluate(bearings);
      expect(unseen, "The focus cannot be seen").toBeNull();
      if (!key) return;
      await keyboard.press(key);
    }
    throw new Error(`Tab does not reach ${target}`);
  }
  async function hit(target: Locator, key: string) {
    await reach(target);
    await keyboard.press(key);
  }
  const press = (name: string | RegExp) => hit(find("button", name), "Enter");

  return {
    page,
    find,
    hit,
    press,
    sees: (text: string | RegExp) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    /** Presses a button of the open dialog. */
    answer: (name: string) => hit(page.getByRole("dialog").getByRole("button", { name, exact: true }), "Space"),
    tick: (name: string | RegExp) => hit(find("checkbox", name), "Space"),
    async goTo(name: RegExp, row?: string) {
      await hit(find("link", name), "Enter");
      if (row) await press(row);
    },
    /** Also for a list, where typing picks the option. */
    async type(label: string, text: string) {
      await reach(page.getByLabel(label, { exact: true }).filter({ visible: true }).last());
      await keyboard.type(text);
    },
    async choose(group: string, option: string) {
      const radios = find("radiogroup", group);
      await hit(radios.locator("[tabindex='0']"), "Space");
      const wanted = radios.getByRole("radio", { name: option, exact: true });
      for (let left = await radios.getByRole("radio").count(); left > 0 && !(await wanted.isChecked()); left--) {
        await keyboard.press("ArrowRight");
      }
      await expect(wanted).toBeFocused();
    },
    async upload(button: string, files: Parameters<Locator["setInputFiles"]>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(button)]);
      await chooser.setFiles(files);
    },
    async download(button: string) {
      const [download] = await Promise.all([page.waitForEvent("download"), press(button)]);
      return download.path();
    },
  };
}
