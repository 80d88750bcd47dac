import { createFakeLocale } from '@/test/fakes/locale';

export const EN_US = createFakeLocale('en-US').getSettings();
export const EN_GB = createFakeLocale('en-GB').getSettings();
export const DE_DE = createFakeLocale('de-DE').getSettings();

/** Replaces the no-break spaces of Intl's output, which differ between ICU versions. */
export function normalizeSpaces(text) {
	return text.replace(/\s/g, ' ');
}
