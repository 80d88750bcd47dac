// A shape is `{ tag, ...attributes }`: an SVG element with camelCase attributes. The app renders
// shapes with react-native-svg, and the PDF summary writes them as markup.
import { formatPoint, getToothLayout, getToothPoint } from '@/lib/chartGeometry';

const BADGE_RADIUS = 7.5;
const BADGE_SPACING = 17;
const BRIDGE_BAR_GAP = 4;
const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

// Relative path data, drawn from a badge's centre.
const BADGE_GLYPHS = {
	root_canal: 'm-2.8,-3.2 l2.8,7 l2.8,-7',
	implant: 'm-3.2,-3.4 h6.4 m-5.6,3 h4.8 m-4,3 h3.2 m-1.6,-6 v7.8',
};

function createLine(d, stroke, strokeWidth) {
	return { tag: 'path', d, stroke, strokeWidth, ...ROUND_LINE };
}

function createCircle({ x, y }, r, attributes) {
	return { tag: 'circle', cx: x, cy: y, r, ...attributes };
}

/**
 * Returns a tooth's colours.
 * @param {string} status A tooth status, or "selected".
 * @param {object} colors Theme colours.
 * @returns {{ fill: string, stroke: string }}
 */
export function getToothPaint(status, colors) {
	if (status === 'missing') return { fill: colors.border, stroke: colors.mutedForeground };
	if (status === 'pending') return { fill: colors.pendingFill, stroke: colors.pendingStroke };
	if (status === 'selected') return { fill: colors.primary, stroke: colors.primaryForeground };
	return { fill: colors.enamelFill, stroke: colors.enamelStroke };
}

/**
 * Draws one tooth with its status and, if it has one, its crown outline.
 * @param {object} layout From lib/chartGeometry.
 * @param {{ status: string, marks: string[] }} tooth `status` may also be "selected", in a picker.
 * @param {object} colors Theme colours.
 * @returns {object[]} Shapes.
 */
export function buildToothShapes(layout, { status, marks }, colors) {
	const paint = getToothPaint(status, colors);
	const outline = { tag: 'path', d: layout.outlinePath, strokeWidth: 1.2, ...paint };
	const shapes = [];

	if (status === 'missing') {
		const cross = `M${formatPoint(layout.center)} m-5.5,-5.5 l11,11 m0,-11 l-11,11`;
		shapes.push({ ...outline, strokeDasharray: '3 2.5' }, createLine(cross, paint.stroke, 2));
	} else {
		shapes.push(outline, { ...createLine(layout.groovePath, paint.stroke, 1), opacity: 0.7 });
	}
	if (marks.includes('crown')) shapes.push(createLine(layout.outlinePath, colors.tint, 2.6));
	if (status === 'completed') {
		const dotPaint = { fill: colors.primary, stroke: colors.enamelFill, strokeWidth: 2 };
		shapes.push(createCircle(layout.center, 6, dotPaint));
	}
	return shapes;
}

/**
 * Draws a round badge.
 * @param {'root_canal' | 'implant' | 'pending_work'} mark
 * @param {{ x: number, y: number }} center
 * @param {object} colors Theme colours.
 * @returns {object[]} Shapes.
 */
export function buildBadgeShapes(mark, center, colors) {
	if (mark === 'pending_work') {
		return [createCircle(center, 5.5, { ...getToothPaint('pending', colors), strokeWidth: 1.2 })];
	}
	return [
		createCircle(center, BADGE_RADIUS, { fill: colors.tint }),
		createLine(`M${formatPoint(center)} ${BADGE_GLYPHS[mark]}`, colors.background, 1.5),
	];
}

/**
 * Draws a stretch of a bridge's bar.
 * @param {Array<{ x: number, y: number }>} points
 * @param {object} colors Theme colours.
 * @returns {object} A shape.
 */
export function buildBridgeShape(points, colors) {
	return createLine(`M${points.map(formatPoint).join(' L')}`, colors.tint, 3.5);
}

// Returns both ends of the bar beneath one tooth, in the direction of rising tooth numbers.
function getBridgeBarEnds(toothNumber) {
	const layout = getToothLayout(toothNumber);
	const halfLength = (layout.isNumberedDistally ? 1 : -1) * (layout.width / 4);
	const inwardOffset = layout.depth / 2 + BRIDGE_BAR_GAP;
	return [-halfLength, halfLength].map((offset) => getToothPoint(layout, offset, inwardOffset));
}

/**
 * Draws the marks that sit beside a tooth on the chart: its bridge bar and its badges.
 * @param {{ number: number, marks: string[], isBridgedToNext?: boolean }} tooth
 * @param {object} colors Theme colours.
 * @returns {object[]} Shapes.
 */
export function buildMarkShapes({ number, marks, isBridgedToNext }, colors) {
	const layout = getToothLayout(number);
	const hasBridge = marks.includes('bridge');
	const firstBadgeOffset = layout.depth / 2 + BADGE_RADIUS + (hasBridge ? 8 : 3);

	const shapes = marks
		.filter((mark) => mark in BADGE_GLYPHS)
		.flatMap((mark, index) => {
			const center = getToothPoint(layout, 0, firstBadgeOffset + index * BADGE_SPACING);
			return buildBadgeShapes(mark, center, colors);
		});
	if (hasBridge) {
		const nextPoints = isBridgedToNext ? getBridgeBarEnds(number + 1).slice(0, 1) : [];
		shapes.push(buildBridgeShape([...getBridgeBarEnds(number), ...nextPoints], colors));
	}
	if (marks.includes('pending_work')) {
		const corner = getToothPoint(layout, -layout.width * 0.28, -layout.depth * 0.4);
		shapes.push(...buildBadgeShapes('pending_work', corner, colors));
	}
	return shapes;
}
