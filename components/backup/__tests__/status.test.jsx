import { recordBackup } from '@/database/settings';
import { deleteTreatment } from '@/database/treatments';
import { renderSettings } from '@/test/support/backupScreens';
import { openTab, pressControl, runExternalEvent } from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { screen } from 'expo-router/testing-library';

const DAY_MS = 86_400_000;
const REMINDER = 'Some changes have gone 30 days or more without a backup.';

function advanceDays({ appState, clock }, dayCount) {
	clock.advance(dayCount * DAY_MS);
	return runExternalEvent(() => appState.setState('active'));
}

describe('the backup card', () => {
	it('says that the device’s own backup leaves the records out', async () => {
		await renderSettings();

		expect(screen.getByText(/own backup does not include these records/)).toBeOnTheScreen();
	});

	it('shows when the last confirmed backup was made', async () => {
		const { services } = await renderSettings();

		await pressControl('Back up now');
		await pressControl('Yes, it was saved');
		await advanceDays(services, 3);

		expect(screen.getByText('Last backup 3 days ago')).toBeOnTheScreen();
		expect(screen.getByText(/^Jan 10, 2027, 12:00\sPM$/)).toBeOnTheScreen();
	});
});

describe('the backup reminder', () => {
	it('does not appear after 29 days', async () => {
		const { services } = await renderSettings();

		await advanceDays(services, 29);

		expect(screen.queryByText(REMINDER)).toBeNull();
		expect(screen.queryAllByTestId('tab-dot', { includeHiddenElements: true })).toEqual([]);
	});

	it('appears on the tab and in the card after 30 days', async () => {
		const { services } = await renderSettings({ url: '/' });

		await advanceDays(services, 30);

		expect(screen.getAllByTestId('tab-dot', { includeHiddenElements: true })).not.toEqual([]);
		await openTab('Settings, backup needed');
		expect(screen.getByText(REMINDER)).toBeOnTheScreen();
	});

	it('counts a deletion as a change', async () => {
		const { services } = await renderSettings({
			prepareData: async (database) => {
				const id = await addTreatment(database);
				await recordBackup(database, { snapshotAt: database.getTimestamp() });
				await deleteTreatment(database, id);
			},
		});

		await advanceDays(services, 30);

		expect(screen.getByText(REMINDER)).toBeOnTheScreen();
	});

	it('ends with a confirmed backup, and stays away while nothing changes', async () => {
		const { services } = await renderSettings();
		await advanceDays(services, 30);

		await pressControl('Back up now');
		await pressControl('Yes, it was saved');
		await advanceDays(services, 90);

		expect(screen.queryByText(REMINDER)).toBeNull();
		expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
	});
});
