import { LOVED_ONE, MEMORIAL_OPTIONS } from './memorial';
import { renderApp } from './render-app';
import { openDeepLink, pressButton } from './user-actions';

export function openLovedOnePage() {
  return openDeepLink(`loved-one/${LOVED_ONE.id}`);
}

export async function renderLovedOnePage(options = {}) {
  const services = await renderApp({ ...MEMORIAL_OPTIONS, ...options });
  await openLovedOnePage();
  return services;
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}
