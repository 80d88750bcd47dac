import { TOOTH_NUMBERS } from '@/constants/teeth';
import { command } from '@/test/reliability/modelCommands';
import { launchDevice, listOrphanedPhotoFiles, readAllData } from '@/test/support/device';
import * as fc from 'fast-check';

function createEmptyModel() {
	const teeth = TOOTH_NUMBERS.map((number) => [
		number,
		{ isMissing: false, missingSince: null, note: null },
	]);
	return { teeth: Object.fromEntries(teeth), providers: {}, treatments: {}, referrals: {} };
}

function indexById(records, getRelations = () => ({})) {
	return Object.fromEntries(
		records.map(({ id, createdAt: _createdAt, updatedAt: _updatedAt, ...fields }) => [
			id,
			{ ...fields, ...getRelations(id) },
		]),
	);
}

/** Reads the stored data in the shape of the model. */
async function readAsModel(device) {
	const data = await readAllData(device);
	const createRelationReader = (toothLinks, foreignKey) => (id) => ({
		toothNumbers: toothLinks
			.filter((link) => link[foreignKey] === id)
			.map((link) => link.toothNumber),
		photos: data.photos
			.filter((photo) => photo[foreignKey] === id)
			.map((photo) => photo.dataBase64),
	});
	return {
		teeth: Object.fromEntries(data.teeth.map(({ number, ...fields }) => [number, fields])),
		providers: indexById(data.providers),
		treatments: indexById(
			data.treatments,
			createRelationReader(data.treatmentTeeth, 'treatmentId'),
		),
		referrals: indexById(data.referrals, createRelationReader(data.referralTeeth, 'referralId')),
	};
}

describe('a random sequence of user actions', () => {
	it('matches the model and leaves no orphaned photo file after every step', async () => {
		const commands = fc.array(command, { maxLength: 60, size: 'max' });

		await fc.assert(
			fc.asyncProperty(commands, async (steps) => {
				const state = { model: createEmptyModel(), device: await launchDevice(), backup: null };
				for (const step of steps) {
					await step.run(state);

					expect(await readAsModel(state.device)).toEqual(state.model);
					expect(await listOrphanedPhotoFiles(state.device)).toEqual([]);
				}
			}),
			{ seed: 20270110, numRuns: 60 },
		);
	});
});
