export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function fillField(page, name, text) {
  return getControl(page, 'textbox', name).fill(text);
}
