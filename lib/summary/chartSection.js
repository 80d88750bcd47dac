import { TOOTH_MARK_LABELS, TOOTH_STATUS_LABELS } from '@/constants/chart';
import { FONT_FAMILIES } from '@/constants/theme';
import { buildChartDrawing, buildLegendDrawing } from '@/lib/chartDrawings';
import { formatCalendarDate } from '@/lib/dateFormats';
import { buildDetail } from '@/lib/summary/blocks';
import { createMarkup } from '@/lib/summary/markup';
import { PRINT_COLORS } from '@/lib/summary/styles';
import { toKebabCase } from '@/lib/text';
import { formatToothLabel, formatToothList, getToothName } from '@/lib/toothNotation';
import { listMarksInUse } from '@/lib/toothStatus';

const NONE_RECORDED = buildDetail('None recorded.');

// The print WebView cannot load the bundled fonts.
function buildShape({ tag, text, fontFamily, ...attributes }) {
	if (fontFamily === FONT_FAMILIES.semibold) attributes.fontWeight = 'bold';
	const attributeList = Object.entries(attributes).map(
		([name, value]) => createMarkup` ${toKebabCase(name)}="${value}"`,
	);
	return createMarkup`<${tag}${attributeList}>${text}</${tag}>`;
}

function buildSvg({ viewBox: { x, y, width, height }, shapes }) {
	return createMarkup`<svg viewBox="${x} ${y} ${width} ${height}">${shapes.map(buildShape)}</svg>`;
}

function buildLegendLine(entries, labels) {
	const items = entries.map((entry) => {
		const symbol = buildSvg(buildLegendDrawing(entry, PRINT_COLORS));
		return createMarkup`<span>${symbol} ${labels[entry]}</span>`;
	});
	return createMarkup`<p class="legend">${items}</p>`;
}

function buildMissingToothLine({ number, missingSince }, { notation, locale }) {
	const label = createMarkup`<b>${formatToothLabel(number, notation)}</b>`;
	const dateText = missingSince && `, since ${formatCalendarDate(missingSince, locale)}`;
	return createMarkup`<p>${label} ${getToothName(number)}${dateText}</p>`;
}

function buildMarkLine(mark, chartTeeth, { notation }) {
	const toothNumbers = chartTeeth
		.filter(({ marks }) => marks.includes(mark))
		.map(({ number }) => number);
	const toothList = formatToothList(toothNumbers, notation);
	return createMarkup`<p><b>${TOOTH_MARK_LABELS[mark]}:</b> ${toothList}</p>`;
}

/**
 * Builds the chart with its legend and, beside it, the missing teeth and the marks in words.
 * @param {object[]} chartTeeth From buildChartTeeth.
 * @param {object} options As for buildSummaryHtml.
 * @returns {object} Markup.
 */
export function buildChartSection(chartTeeth, options) {
	const { notation } = options;
	const marks = listMarksInUse(chartTeeth);
	const markLines = marks.map((mark) => buildMarkLine(mark, chartTeeth, options));
	const missingToothLines = chartTeeth
		.filter(({ isMissing }) => isMissing)
		.map((tooth) => buildMissingToothLine(tooth, options));

	return createMarkup`<section>
		<div class="chart unbroken">
			${buildSvg(buildChartDrawing({ possessive: 'Patient’s', chartTeeth, colors: PRINT_COLORS, notation }))}
			${buildLegendLine(Object.keys(TOOTH_STATUS_LABELS), TOOTH_STATUS_LABELS)}
			${buildLegendLine(marks, TOOTH_MARK_LABELS)}
		</div>
		<div class="findings">
			<h2>Missing teeth</h2>${missingToothLines.length > 0 ? missingToothLines : NONE_RECORDED}
			<h2>Marks on the chart</h2>${markLines.length > 0 ? markLines : NONE_RECORDED}
		</div>
	</section>`;
}
