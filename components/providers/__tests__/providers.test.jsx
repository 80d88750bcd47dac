import { enterText, getControl, pressControl } from '@/test/support/interactions';
import { addProvider, addReferral, addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

describe('providers', () => {
	function renderProviders(prepareData) {
		return renderApp({ url: '/providers', prepareData });
	}

	it('adds one from the empty state', async () => {
		await renderProviders();

		await pressControl('Add provider');
		await enterText('Name', 'Dr Okafor');
		await enterText('Specialty', 'Periodontics');
		await pressControl('Save');

		expect(getControl('Dr Okafor, Periodontics, Not used yet')).toBeOnTheScreen();
	});

	it('saves a change to one', async () => {
		await renderProviders((database) => addProvider(database));

		await pressControl(/^Riverside Dental/);
		await enterText('Practice', 'Mill Lane');
		await pressControl('Save');

		expect(getControl('Riverside Dental, Mill Lane, Not used yet')).toBeOnTheScreen();
	});

	it('refuses to delete one in use, counting each record once', async () => {
		await renderProviders(async (database) => {
			const providerId = await addProvider(database);
			await addTreatment(database, { providerId });
			await addReferral(database, { specialistId: providerId, referringProviderId: providerId });
		});

		await pressControl(/^Riverside Dental/);

		expect(getControl('Delete provider')).toBeDisabled();
		expect(screen.getByText(/^Used by 2 records/)).toBeOnTheScreen();
	});

	it('calls the phone number on a tap', async () => {
		const { services } = await renderProviders((database) =>
			addProvider(database, { phone: '+1 202 555 0142' }),
		);

		await pressControl('Call +1 202 555 0142');

		expect(services.links.calledPhoneNumbers).toEqual(['+1 202 555 0142']);
	});
});
