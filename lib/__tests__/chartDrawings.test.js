import { THEME_COLORS } from '@/constants/theme';
import { buildChartDrawing } from '@/lib/chartDrawings';

const colors = THEME_COLORS.light;

function drawTooth(fields, options) {
	const chartTeeth = [{ number: 3, status: 'healthy', marks: [], ...fields }];
	// The first two shapes are the gums.
	return buildChartDrawing({ chartTeeth, colors, ...options }).shapes.slice(2);
}

describe('buildChartDrawing', () => {
	it('fills a pending tooth with amber', () => {
		expect(drawTooth({ status: 'pending' })[0].fill).toBe('#FFB020');
	});

	it('puts a blue dot on a treated tooth', () => {
		expect(drawTooth({ status: 'completed' }).at(-1)).toMatchObject({
			tag: 'circle',
			fill: '#0A6CDB',
		});
	});

	it('greys a missing tooth and crosses it out', () => {
		expect(drawTooth({ status: 'missing' })).toMatchObject([
			{ fill: '#E0E0E5' },
			{ d: expect.stringContaining('l11,11 m0,-11 l-11,11') },
		]);
	});

	it('puts a badge on the inner side of the arch', () => {
		const [dot, badge] = drawTooth({ status: 'completed', marks: ['root_canal'] }).filter(
			(shape) => shape.tag === 'circle',
		);

		expect(badge.cx).toBeGreaterThan(dot.cx + 20);
	});

	it('keeps numbers at 11 pt on a small chart', () => {
		const shapes = drawTooth({}, { notation: 'palmer', scale: 0.5 });

		expect(shapes.find((shape) => shape.text === 'UR6').fontSize).toBe(22);
	});
});
