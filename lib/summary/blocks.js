// When it prints, WebKit ignores `break-after: avoid`, and `break-inside` on table rows. So a table
// is a run of blocks, and a heading shares one unbreakable block with the entry that follows it.
import { createMarkup } from '@/lib/summary/markup';

const MAX_UNBROKEN_ENTRY_COUNT = 4;
const MAX_UNBROKEN_NOTE_LINE_COUNT = 6;
const NOTE_LINE_LENGTH = 90;

// A long note may exceed a page, so it must be free to break between its lines.
function hasLongNote({ note }) {
	if (!note) return false;
	const lineCount = note.split('\n').length + Math.floor(note.length / NOTE_LINE_LENGTH);
	return lineCount > MAX_UNBROKEN_NOTE_LINE_COUNT;
}

function buildUnbrokenBlock(...parts) {
	return createMarkup`<div class="unbroken">${parts}</div>\n`;
}

function buildEntry(heading, entry) {
	const note = entry.note && createMarkup`<p class="note" dir="auto">${entry.note}</p>`;
	return hasLongNote(entry)
		? [buildUnbrokenBlock(heading, entry.row), note]
		: buildUnbrokenBlock(heading, entry.row, note);
}

/**
 * Lays out entries so that no page ends inside a row or directly after the heading. A short run of
 * entries stays on one page.
 * @param {object} heading Markup.
 * @param {Array<{ row: object, note?: string | null | false }>} entries At least one.
 * @returns {object} Markup.
 */
export function buildEntries(heading, entries) {
	const blocks = entries.map((entry, index) => buildEntry(index === 0 && heading, entry));
	const isShort = entries.length <= MAX_UNBROKEN_ENTRY_COUNT && !entries.some(hasLongNote);
	return isShort ? buildUnbrokenBlock(blocks) : createMarkup`${blocks}`;
}

/**
 * Converts a record to an entry of a table: its row, and its notes if they are included.
 * @param {Array<{ className: string, buildCell: Function }>} columns
 * @param {object} record Passed to each `buildCell`.
 * @param {{ includesNotes: boolean }} options
 * @returns {{ row: object, note: string | null | false }}
 */
export function toEntry(columns, record, { includesNotes }) {
	const cells = columns.map(
		({ className, buildCell }) =>
			createMarkup`<div class="${className}">${buildCell(record)}</div>`,
	);
	return {
		row: createMarkup`<div class="row">${cells}</div>`,
		note: includesNotes && record.notes,
	};
}

/**
 * Builds the row that names a table's columns.
 * @param {Array<{ className: string, title: string }>} columns
 * @returns {object} Markup.
 */
export function buildColumnTitles(columns) {
	const cells = columns.map(
		({ className, title }) => createMarkup`<div class="${className}">${title}</div>`,
	);
	return createMarkup`<div class="row column-titles muted">${cells}</div>`;
}

/**
 * Builds a line of secondary text, or nothing when there is no text.
 * @param {string | null | false} text
 * @returns {object | null} Markup.
 */
export function buildDetail(text) {
	return text ? createMarkup`<p class="muted">${text}</p>` : null;
}

/**
 * Builds a section that has no records.
 * @param {string} title
 * @returns {object} Markup.
 */
export function buildEmptySection(title) {
	return createMarkup`<section class="unbroken">
		<h2>${title}</h2><p class="caption muted">None recorded.</p>
	</section>`;
}

/**
 * Builds a section with one row for each record.
 * @param {string} title
 * @param {object[]} columns
 * @param {object[]} records
 * @param {{ includesNotes: boolean }} options
 * @returns {object} Markup.
 */
export function buildTableSection(title, columns, records, options) {
	if (records.length === 0) return buildEmptySection(title);
	const heading = createMarkup`<h2>${title}</h2>${buildColumnTitles(columns)}`;
	const entries = records.map((record) => toEntry(columns, record, options));
	return createMarkup`<section>${buildEntries(heading, entries)}</section>`;
}
