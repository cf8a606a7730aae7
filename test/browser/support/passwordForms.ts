import { expect } from "@playwright/test";

/** Checks what a password manager finds in the form on show: each field's name and purpose. */
export async function expectPasswordForm(page, fields) {
  const inputs = page.locator("form[method=post]:has([type=password]:visible) input");
  const purposes = () =>
    inputs.evaluateAll((all) =>
      Object.fromEntries(all.map(({ id, autocomplete }) => [id.split("_")[0], autocomplete])),
    );
  await expect.poll(purposes).toEqual(fields);
}

/** Fills in and sends the form on show as a password manager's script does, with no key or tap. */
export function autofill(page, values) {
  return page.locator("form:visible").evaluate((form, byName) => {
    const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, "value").set;
    for (const [name, value] of Object.entries(byName)) {
      const input = form.querySelector(`[id^=${name}]`);
      setValue.call(input, value);
      input.dispatchEvent(new Event("input", { bubbles: true }));
    }
    form.requestSubmit();
  }, values);
}
