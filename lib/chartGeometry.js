import { QUADRANTS, TOOTH_NUMBERS } from '@/constants/teeth';
import toothOutlines from '@/constants/toothOutlines.json';
import { getToothPosition } from '@/lib/toothNotation';

/** The arches span x from 0 to 358; the margin on each side holds the widest tooth numbers. */
export const CHART_VIEW_BOX = { x: -16, y: 0, width: 390, height: 580 };
export const CHART_CENTER = { x: 179, y: 290 };

const ARCH_HALF_WIDTH = 128;
const ARCH_DEPTH = 232;
const ARCH_EDGE_OFFSET = 42;
const TOOTH_GAP = 1;
const OUTLINE_BOX_SIZE = 100;
const ANGLE_STEP = 0.001;
const PRESS_REACH = 52;

function getArchVelocity(angle) {
	return { x: ARCH_HALF_WIDTH * Math.cos(angle), y: ARCH_DEPTH * Math.sin(angle) };
}

// An ellipse's arc length has no closed form, so it is summed in small steps.
function findArchAngle(arcLength) {
	let angle = 0;
	for (let length = 0; length < arcLength; angle += ANGLE_STEP) {
		const velocity = getArchVelocity(angle);
		length += Math.hypot(velocity.x, velocity.y) * ANGLE_STEP;
	}
	return angle;
}

function createToothLayout(toothNumber) {
	const { quadrantIndex, kindIndex } = getToothPosition(toothNumber);
	const { arch, side } = QUADRANTS[quadrantIndex];
	const drawing = toothOutlines[arch][kindIndex];
	const precedingLength = toothOutlines[arch]
		.slice(0, kindIndex)
		.reduce((length, { width }) => length + width + TOOTH_GAP, TOOTH_GAP / 2);
	const angle = findArchAngle(precedingLength + drawing.width / 2);

	// The patient's right is on the screen's left.
	const signX = side === 'right' ? -1 : 1;
	const signY = arch === 'upper' ? 1 : -1;
	const archTop = CHART_CENTER.y - signY * (CHART_CENTER.y - ARCH_EDGE_OFFSET);
	const velocity = getArchVelocity(angle);
	const speed = Math.hypot(velocity.x, velocity.y);

	return {
		...drawing,
		toothNumber,
		isNumberedDistally: quadrantIndex % 2 === 1,
		center: {
			x: CHART_CENTER.x + signX * ARCH_HALF_WIDTH * Math.sin(angle),
			y: archTop + signY * ARCH_DEPTH * (1 - Math.cos(angle)),
		},
		distal: { x: (signX * velocity.x) / speed, y: (signY * velocity.y) / speed },
		inward: { x: (-signX * velocity.y) / speed, y: (signY * velocity.x) / speed },
	};
}

/**
 * Offsets a point from a tooth's centre along the tooth's own axes.
 * @param {object} layout From getToothLayout.
 * @param {number} distalOffset Away from the midline, along the arch.
 * @param {number} inwardOffset Toward the tongue.
 * @returns {{ x: number, y: number }} In view box units.
 */
export function getToothPoint({ center, distal, inward }, distalOffset, inwardOffset) {
	return {
		x: center.x + distal.x * distalOffset + inward.x * inwardOffset,
		y: center.y + distal.y * distalOffset + inward.y * inwardOffset,
	};
}

/**
 * Formats a point for SVG path data.
 * @param {{ x: number, y: number }} point
 * @returns {string}
 */
export function formatPoint({ x, y }) {
	return `${x.toFixed(1)},${y.toFixed(1)}`;
}

// Transforming the points, not the element, keeps the stroke width even.
function transformPath(path, layout) {
	return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x, y) => {
		const distalOffset = (x * layout.width) / OUTLINE_BOX_SIZE;
		const inwardOffset = (y * layout.depth) / OUTLINE_BOX_SIZE;
		return formatPoint(getToothPoint(layout, distalOffset, inwardOffset));
	});
}

function addPaths(layout) {
	return {
		...layout,
		outlinePath: transformPath(layout.outline, layout),
		groovePath: transformPath(layout.grooves, layout),
	};
}

export const TOOTH_LAYOUTS = TOOTH_NUMBERS.map(createToothLayout).map(addPaths);

/**
 * Returns a tooth's position, axes and paths on the chart.
 * @param {number} toothNumber Universal number.
 * @returns {object}
 */
export function getToothLayout(toothNumber) {
	return TOOTH_LAYOUTS[toothNumber - 1];
}

/**
 * Returns a tooth's layout for drawing it alone: centred on the origin, with the cheek side up.
 * @param {number} toothNumber Universal number.
 * @param {{ width: number, depth: number }} [size] Replaces the tooth's own size.
 * @returns {object}
 */
export function getUprightToothLayout(toothNumber, size) {
	const axes = { center: { x: 0, y: 0 }, distal: { x: 1, y: 0 }, inward: { x: 0, y: 1 } };
	return addPaths({ ...getToothLayout(toothNumber), ...axes, ...size });
}

/**
 * Finds the tooth nearest to a press, so that gaps and numbers select a tooth too.
 * @param {{ x: number, y: number }} point In view box units.
 * @returns {number | null} The Universal number, or null when no tooth is within reach.
 */
export function findNearestTooth(point) {
	const distances = TOOTH_LAYOUTS.map(({ center }) =>
		Math.hypot(center.x - point.x, center.y - point.y),
	);
	const minDistance = Math.min(...distances);
	return minDistance <= PRESS_REACH ? TOOTH_NUMBERS[distances.indexOf(minDistance)] : null;
}

/**
 * Returns the largest scale at which the whole chart fits a space.
 * @param {{ width: number, height: number }} size In points.
 * @returns {number} Points per view box unit.
 */
export function getChartScale({ width, height }) {
	return Math.min(width / CHART_VIEW_BOX.width, height / CHART_VIEW_BOX.height);
}
