import { buildColumnTitles, buildEmptySection, buildEntries, toEntry } from '@/lib/summary/blocks';
import { createTreatmentColumns } from '@/lib/summary/columns';
import { createMarkup } from '@/lib/summary/markup';
import { formatToothLabel, formatToothTitle } from '@/lib/toothNotation';
import { describeToothState } from '@/lib/toothStatus';

const SECTION_TITLE = 'History by tooth';
const GENERAL_GROUP_TITLE = 'Whole mouth and many teeth';
const TOOTH_NOTE_ROW = createMarkup`<div class="row muted">Note on this tooth</div>`;
// Six covers a bridge from canine to canine. Wider work would repeat under too many teeth.
const MAX_REPEATED_TOOTH_COUNT = 6;

function isToothSpecific({ toothNumbers }) {
	return toothNumbers.length > 0 && toothNumbers.length <= MAX_REPEATED_TOOTH_COUNT;
}

// A cost that is printed under several teeth would read as several payments.
function toRepeatedTreatment(treatment, { notation, includesNotes, includesCosts }) {
	const hasDetails =
		(includesNotes && treatment.notes !== null) || (includesCosts && treatment.costCents !== null);
	const firstToothLabel = formatToothLabel(treatment.toothNumbers[0], notation);
	const crossReference = hasDetails && `Details under ${firstToothLabel}`;
	return { ...treatment, notes: null, costCents: null, crossReference };
}

function groupTreatmentsByTooth(chartTeeth, treatments, options) {
	const treatmentsByTooth = new Map(chartTeeth.map(({ number }) => [number, []]));
	for (const treatment of treatments.filter(isToothSpecific)) {
		treatment.toothNumbers.forEach((toothNumber, index) => {
			const listedTreatment = index === 0 ? treatment : toRepeatedTreatment(treatment, options);
			treatmentsByTooth.get(toothNumber).push(listedTreatment);
		});
	}
	return treatmentsByTooth;
}

function buildToothHeading(tooth, { notation }) {
	const state = createMarkup`<span class="muted">· ${describeToothState(tooth)}</span>`;
	return createMarkup`<h3>${formatToothTitle(tooth.number, notation)} ${state}</h3>`;
}

/**
 * Builds the completed treatments under each of their teeth, after the tooth's note. Work on the
 * whole mouth or on many teeth appears once, in a last group.
 * @param {object[]} chartTeeth From buildChartTeeth.
 * @param {object[]} treatments Completed, newest first.
 * @param {object} options As for buildSummaryHtml.
 * @returns {object} Markup.
 */
export function buildHistorySection(chartTeeth, treatments, options) {
	const columns = createTreatmentColumns(options);
	const toTreatmentEntry = (treatment) => toEntry(columns, treatment, options);
	const treatmentsByTooth = groupTreatmentsByTooth(chartTeeth, treatments, options);
	const toothGroups = chartTeeth.map((tooth) => ({
		heading: buildToothHeading(tooth, options),
		entries: [
			...(options.includesNotes && tooth.note ? [{ row: TOOTH_NOTE_ROW, note: tooth.note }] : []),
			...treatmentsByTooth.get(tooth.number).map(toTreatmentEntry),
		],
	}));
	const generalGroup = {
		heading: createMarkup`<h3>${GENERAL_GROUP_TITLE}</h3>`,
		entries: treatments.filter((treatment) => !isToothSpecific(treatment)).map(toTreatmentEntry),
	};
	const groups = [...toothGroups, generalGroup].filter(({ entries }) => entries.length > 0);
	if (groups.length === 0) return buildEmptySection(SECTION_TITLE);

	const sectionHeading = createMarkup`<h2>${SECTION_TITLE}</h2>
		<p class="caption muted">Completed work, newest first. Work on more than
		${MAX_REPEATED_TOOTH_COUNT} teeth is listed once, at the end.</p>
		${buildColumnTitles(columns)}`;
	const blocks = groups.map(({ heading, entries }, index) =>
		buildEntries([index === 0 && sectionHeading, heading], entries),
	);
	return createMarkup`<section>${blocks}</section>`;
}
