// A drawing is `{ viewBox, shapes }`; see lib/toothShapes for shapes.
import { TOOTH_STATUS_LABELS } from '@/constants/chart';
import { FONT_FAMILIES } from '@/constants/theme';
import {
	CHART_CENTER,
	CHART_VIEW_BOX,
	formatPoint,
	getToothLayout,
	getToothPoint,
	getUprightToothLayout,
	TOOTH_LAYOUTS,
} from '@/lib/chartGeometry';
import { formatToothNumber } from '@/lib/toothNotation';
import {
	buildBadgeShapes,
	buildBridgeShape,
	buildMarkShapes,
	buildToothShapes,
	getToothPaint,
} from '@/lib/toothShapes';

const FONT_SIZE = 12;
const MIN_FONT_POINTS = 11;
const CHARACTER_WIDTH_EM = 0.62;
const CAP_HEIGHT_EM = 0.72;
const GUM_MARGIN = 6;
const ORIGIN = { x: 0, y: 0 };
const SAMPLE_MOLAR_NUMBER = 3;

function listOrientationLabels(possessive) {
	return [
		{ text: 'Upper', x: CHART_CENTER.x, y: 132 },
		{ text: 'Lower', x: CHART_CENTER.x, y: 448 },
		{ text: `${possessive} right`, x: 50, y: CHART_CENTER.y },
		{ text: `${possessive} left`, x: 308, y: CHART_CENTER.y },
	];
}

const NUMBER_COLOR_TOKENS = { pending: 'warning', completed: 'tint', selected: 'tint' };

// Each edge of the band is a run of quadratic curves through the midpoints of its control points.
function formatSmoothEdge(points) {
	const curves = points.slice(1, -1).map((point, index) => {
		const next = points[index + 2];
		const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
		return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
	});
	return `${curves.join(' ')} L${formatPoint(points.at(-1))}`;
}

function buildGumPath(layouts) {
	const getHalfWidth = (layout) => Math.max(21, layout.depth / 2 + GUM_MARGIN);
	const outerEdge = layouts.map((layout) => getToothPoint(layout, 0, -getHalfWidth(layout)));
	const innerEdge = layouts
		.map((layout) => getToothPoint(layout, 0, getHalfWidth(layout)))
		.reverse();
	const radius = getHalfWidth(layouts[0]);
	const formatCap = (end) => `A${radius},${radius} 0 0 1 ${formatPoint(end)}`;
	return [
		`M${formatPoint(outerEdge[0])}`,
		formatSmoothEdge(outerEdge),
		formatCap(innerEdge[0]),
		formatSmoothEdge(innerEdge),
		formatCap(outerEdge[0]),
	].join(' ');
}

const GUM_PATHS = [TOOTH_LAYOUTS.slice(0, 16), TOOTH_LAYOUTS.slice(16)].map(buildGumPath);

function createText({ text, x, y }, fontSize, fill, fontFamily = FONT_FAMILIES.regular) {
	const baselineY = y + (fontSize * CAP_HEIGHT_EM) / 2;
	return { tag: 'text', text, x, y: baselineY, textAnchor: 'middle', fontSize, fontFamily, fill };
}

function buildNumberShape({ number, status }, notation, fontSize, colors) {
	const layout = getToothLayout(number);
	const text = formatToothNumber(number, notation);
	// The upright text's extent along the tooth's outward axis keeps every number equally far out.
	const halfExtent =
		(Math.abs(layout.inward.x) * text.length * CHARACTER_WIDTH_EM * fontSize) / 2 +
		(Math.abs(layout.inward.y) * CAP_HEIGHT_EM * fontSize) / 2;
	const center = getToothPoint(layout, 0, -(layout.depth / 2 + GUM_MARGIN + 3 + halfExtent));
	const colorToken = NUMBER_COLOR_TOKENS[status];
	return colorToken
		? createText({ text, ...center }, fontSize, colors[colorToken], FONT_FAMILIES.semibold)
		: createText({ text, ...center }, fontSize, colors.mutedForeground);
}

/**
 * Draws both arches.
 * @param {object} options
 * @param {Array<{ number: number, status: string, marks: string[] }>} options.chartTeeth
 * @param {object} options.colors Theme colours.
 * @param {string} [options.notation] Without it, the drawing has no text.
 * @param {number} [options.scale] Points per view box unit. Text grows to stay legible when small.
 * @param {string} [options.possessive] Whose right and left the side labels name.
 * @returns {{ viewBox: object, shapes: object[] }}
 */
export function buildChartDrawing({
	chartTeeth,
	colors,
	notation,
	scale = 1,
	possessive = 'Your',
}) {
	const shapes = [
		...GUM_PATHS.map((d) => ({ tag: 'path', d, fill: colors.gum })),
		...chartTeeth.flatMap((tooth) => buildToothShapes(getToothLayout(tooth.number), tooth, colors)),
		...chartTeeth.flatMap((tooth) => buildMarkShapes(tooth, colors)),
	];
	if (notation) {
		const fontSize = Math.max(FONT_SIZE, MIN_FONT_POINTS / scale);
		shapes.push(
			...chartTeeth.map((tooth) => buildNumberShape(tooth, notation, fontSize, colors)),
			...listOrientationLabels(possessive).map((label) =>
				createText(label, fontSize, colors.mutedForeground),
			),
		);
	}
	return { viewBox: CHART_VIEW_BOX, shapes };
}

/**
 * Draws both arches for a small thumbnail: plain teeth, with outlines heavy enough to survive.
 * @param {Array<{ number: number, status: string }>} chartTeeth
 * @param {object} colors Theme colours.
 * @returns {{ viewBox: object, shapes: object[] }}
 */
export function buildThumbnailDrawing(chartTeeth, colors) {
	const shapes = chartTeeth.map(({ number, status }) => {
		const { fill } = getToothPaint(status, colors);
		const stroke = status === 'selected' ? colors.tint : colors.enamelStroke;
		return { tag: 'path', d: getToothLayout(number).outlinePath, fill, stroke, strokeWidth: 5 };
	});
	return { viewBox: CHART_VIEW_BOX, shapes };
}

function createSquareDrawing(size, shapes) {
	return { viewBox: { x: -size / 2, y: -size / 2, width: size, height: size }, shapes };
}

/**
 * Draws one tooth alone.
 * @param {{ number: number, status: string, marks: string[] }} chartTooth
 * @param {object} colors Theme colours.
 * @returns {{ viewBox: object, shapes: object[] }}
 */
export function buildToothDrawing(chartTooth, colors) {
	const layout = getUprightToothLayout(chartTooth.number);
	return createSquareDrawing(48, buildToothShapes(layout, chartTooth, colors));
}

/**
 * Draws the symbol of one legend entry.
 * @param {string} entry A key of TOOTH_STATUS_LABELS or TOOTH_MARK_LABELS.
 * @param {object} colors Theme colours.
 * @returns {{ viewBox: object, shapes: object[] }}
 */
export function buildLegendDrawing(entry, colors) {
	// A small tooth keeps its dot, cross or crown outline legible at the legend's size.
	const layout = getUprightToothLayout(SAMPLE_MOLAR_NUMBER, { width: 23, depth: 24 });
	if (entry in TOOTH_STATUS_LABELS) {
		return createSquareDrawing(27, buildToothShapes(layout, { status: entry, marks: [] }, colors));
	}
	if (entry === 'crown') {
		const crownedTooth = { status: 'healthy', marks: ['crown'] };
		return createSquareDrawing(27, buildToothShapes(layout, crownedTooth, colors));
	}
	if (entry === 'bridge') {
		const barEnds = [-7, 7].map((x) => ({ x, y: 0 }));
		return createSquareDrawing(18, [buildBridgeShape(barEnds, colors)]);
	}
	return createSquareDrawing(18, buildBadgeShapes(entry, ORIGIN, colors));
}
