/**
 * Converts a sample history to the input of replaceAllRecords.
 *
 * In a history, a treatment or referral holds its provider objects (`provider`, `specialist`,
 * `referringProvider`), its `toothNumbers` and the `photoKinds` of its photos.
 *
 * @param {{ teeth: object[], providers: object[], treatments: object[], referrals: object[] }} history
 * @param {{ createId: Function, timestamp: string, createPhoto: Function }} options
 * @returns {Promise<object>}
 */
export async function buildRecords(history, { createId, timestamp, createPhoto }) {
	const createRecord = (fields) => ({
		id: createId(),
		createdAt: timestamp,
		updatedAt: timestamp,
		...fields,
	});
	const providers = history.providers.map(createRecord);
	const findProviderId = (provider) => providers[history.providers.indexOf(provider)]?.id;

	const treatments = history.treatments.map(({ provider, ...fields }) =>
		createRecord({ currencyCode: 'USD', providerId: findProviderId(provider), ...fields }),
	);
	const referrals = history.referrals.map(({ specialist, referringProvider, ...fields }) =>
		createRecord({
			specialistId: findProviderId(specialist),
			referringProviderId: findProviderId(referringProvider),
			...fields,
		}),
	);

	const photos = [];
	for (const { kind, ...owner } of [
		...createLinks(treatments, 'treatmentId', 'photoKinds', 'kind'),
		...createLinks(referrals, 'referralId', 'photoKinds', 'kind'),
	]) {
		photos.push(createRecord({ ...owner, ...(await createPhoto(kind)) }));
	}

	return {
		teeth: history.teeth,
		providers,
		treatments,
		treatmentTeeth: createLinks(treatments, 'treatmentId', 'toothNumbers', 'toothNumber'),
		referrals,
		referralTeeth: createLinks(referrals, 'referralId', 'toothNumbers', 'toothNumber'),
		photos,
	};
}

function createLinks(records, foreignKey, arrayField, valueField) {
	return records.flatMap((record) =>
		(record[arrayField] ?? []).map((value) => ({ [foreignKey]: record.id, [valueField]: value })),
	);
}
