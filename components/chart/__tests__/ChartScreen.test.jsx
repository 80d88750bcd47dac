import {
	chooseOption,
	getControl,
	longPressControl,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp, settleUpdates } from '@/test/support/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

function renderWithTreatments(treatments, options) {
	const prepareData = (database) =>
		Promise.all(treatments.map((fields) => addTreatment(database, fields)));
	return renderApp({ prepareData, ...options });
}

async function pressChartAt(locationX, locationY) {
	const surface = screen.getByTestId('chart-surface');
	fireEvent(surface, 'pressIn', { nativeEvent: { locationX, locationY } });
	fireEvent.press(surface);
	await settleUpdates();
}

describe('the chart', () => {
	it('hints at the first step while there are no treatments', async () => {
		await renderApp();

		expect(screen.getByText('Tap a tooth to add a treatment')).toBeOnTheScreen();
	});

	it('counts pending and overdue treatments in its centre', async () => {
		await renderWithTreatments([{ scheduledDate: '2027-01-09' }, { scheduledDate: '2027-01-10' }]);

		expect(screen.getByText('2')).toBeOnTheScreen();
		expect(screen.getByText('1 overdue')).toBeOnTheScreen();
	});

	it('opens #32 for a press on the lower back tooth at the left of the screen', async () => {
		await renderApp();

		await pressChartAt(67, 330);

		expect(screen.getByText('#32 Lower right third molar')).toBeOnTheScreen();
		expect(screen.getByText('Universal 32 · FDI 48 · Palmer LR8')).toBeOnTheScreen();
	});

	it('ignores a press in its centre', async () => {
		await renderApp();

		await pressChartAt(195, 290);

		expect(screen).toHavePathname('/');
	});

	it('does not colour a tooth for a cancelled treatment', async () => {
		await renderWithTreatments([{ status: 'cancelled', toothNumbers: [3] }]);

		expect(getControl('#3 Upper right first molar, healthy')).toBeOnTheScreen();
	});

	it('lists only the marks in use in its legend', async () => {
		await renderWithTreatments([
			{ procedureType: 'crown', completedDate: '2020', toothNumbers: [3] },
		]);

		expect(screen.getByText('Crown')).toBeOnTheScreen();
		expect(screen.queryByText('Implant')).toBeNull();
	});

	it('labels teeth in the chosen notation', async () => {
		await renderApp({ url: '/tooth-numbers' });

		await chooseOption(/^FDI/);
		await pressControl('Back');

		expect(getControl('16 Upper right first molar, healthy')).toBeOnTheScreen();
	});
});

describe('a long press on a tooth', () => {
	it('gives haptic feedback', async () => {
		const { services } = await renderApp();

		await longPressControl(/^#17 /);

		expect(services.haptics.longPressCount).toBe(1);
	});

	it('changes nothing when the confirmation is cancelled', async () => {
		await renderApp();

		await longPressControl(/^#17 /);
		await pressControl('Cancel');

		expect(getControl('#17 Lower left third molar, healthy')).toBeOnTheScreen();
	});

	it('warns about pending treatments and still allows the change', async () => {
		await renderWithTreatments([{ toothNumbers: [17] }]);

		await longPressControl(/^#17 /);
		expect(screen.getByText(/still has 1 pending treatment/)).toBeOnTheScreen();
		await pressControl('Mark as missing');

		expect(getControl('#17 Lower left third molar, missing, work pending')).toBeOnTheScreen();
	});

	it('has a screen reader action as its equivalent', async () => {
		await renderApp();

		await runExternalEvent(() => fireEvent(getControl(/^#17 /), 'accessibilityAction'));

		expect(screen.getByText('Mark this tooth as missing?')).toBeOnTheScreen();
	});

	it('reports a failed write', async () => {
		const { services } = await renderApp();

		await longPressControl(/^#17 /);
		services.database.failNextWrite();
		await pressControl('Mark as missing');

		expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
	});
});
