// A string must be the whole name, and a pattern may match a part. `scope` is a page or a locator.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const main = (page) => page.getByRole('main');

export async function fillIn(scope, values) {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}
