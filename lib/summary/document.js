import { TOOTH_NOTATION_LABELS } from '@/constants/settings';
import { formatCalendarDate } from '@/lib/dateFormats';
import { buildTableSection } from '@/lib/summary/blocks';
import { buildChartSection } from '@/lib/summary/chartSection';
import {
	createReferralColumns,
	createTreatmentColumns,
	PROVIDER_COLUMNS,
} from '@/lib/summary/columns';
import { buildHistorySection } from '@/lib/summary/historySection';
import { createMarkup } from '@/lib/summary/markup';
import { SUMMARY_STYLES } from '@/lib/summary/styles';
import { joinParts } from '@/lib/text';
import { formatNotationExample } from '@/lib/toothNotation';
import { buildChartTeeth } from '@/lib/toothStatus';

const DOCUMENT_TITLE = 'Dental summary';

function buildHeader({ today, locale, notation, includesNotes, includesCosts }) {
	const omissions = joinParts([!includesNotes && 'notes', !includesCosts && 'costs'], ' and ');

	return createMarkup`<header>
		<h1>${DOCUMENT_TITLE}</h1>
		<p><b>${formatCalendarDate(today, locale)} · ${TOOTH_NOTATION_LABELS[notation]} tooth
		numbers</b> (${formatNotationExample(notation)})</p>
		<p class="muted">The patient kept this record in the Dentary app. It is not a clinical record.
		${omissions && `The patient left out ${omissions}.`}</p>
	</header>`;
}

/**
 * Builds the summary for a dentist, as an HTML document that loads no other resource.
 * @param {object} records From readSummaryRecords.
 * @param {object} options
 * @param {'universal' | 'fdi' | 'palmer'} options.notation
 * @param {boolean} options.includesNotes
 * @param {boolean} options.includesCosts
 * @param {string} options.today `YYYY-MM-DD`.
 * @param {object} options.locale The device's locale settings.
 * @returns {string}
 */
export function buildSummaryHtml(records, options) {
	const { pendingTreatments, completedTreatments, openReferrals, providers } = records;
	const chartTeeth = buildChartTeeth(records.teeth, records.restorations);
	const sections = [
		buildChartSection(chartTeeth, options),
		buildTableSection('Pending work', createTreatmentColumns(options), pendingTreatments, options),
		buildHistorySection(chartTeeth, completedTreatments, options),
		buildTableSection('Open referrals', createReferralColumns(options), openReferrals, options),
		buildTableSection('Providers', PROVIDER_COLUMNS, providers, options),
	];

	return createMarkup`<!DOCTYPE html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<title>${DOCUMENT_TITLE}</title>
		<style>${SUMMARY_STYLES}</style>
	</head>
	<body>${buildHeader(options)}${sections}</body>
</html>`.source;
}
