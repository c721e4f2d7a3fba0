/** In display order. `/onboarding?page=<name>` opens one. */
export const ONBOARDING_PAGES = ['welcome', 'loved-one', 'lock'] as const;

export type OnboardingPageName = (typeof ONBOARDING_PAGES)[number];
