import { normalizeSpaces } from '@/test/support/locales';

/** Returns the words of a summary's HTML, without its styles, drawings and tags. */
export function getSummaryText(html) {
	const text = html.replace(/<(head|svg)[ >].*?<\/\1>/gs, '').replace(/<[^>]+>/g, ' ');
	return normalizeSpaces(text).replace(/ +/g, ' ').trim();
}
