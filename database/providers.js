import { writeRecordChange } from '@/database/settings';
import { createSelectList, upsertRecord } from '@/database/statements';
import { PROVIDERS } from '@/database/tables';

// The last count excludes a referral that names the provider in both roles.
const SELECT_PROVIDERS = `
	SELECT ${createSelectList(PROVIDERS)},
		(SELECT count(*) FROM treatments WHERE provider_id = providers.id)
		+ (SELECT count(*) FROM referrals WHERE specialist_id = providers.id)
		+ (
			SELECT count(*) FROM referrals
			WHERE referring_provider_id = providers.id AND specialist_id != providers.id
		) AS usageCount
	FROM providers`;

function selectProvider(connection, id) {
	return connection.getFirstAsync(`${SELECT_PROVIDERS} WHERE id = ?`, [id]);
}

/**
 * Lists all providers by name, ignoring case and accents.
 * @param {object} database
 * @returns {Promise<object[]>} Providers with `usageCount`, the number of treatments and referrals
 * that name each.
 */
export function listProviders(database) {
	return database.read((connection) =>
		connection.getAllAsync(`${SELECT_PROVIDERS} ORDER BY search_text`, []),
	);
}

/**
 * Reads a provider with its `usageCount`.
 * @param {object} database
 * @param {string} id
 * @returns {Promise<object | null>}
 */
export function getProvider(database, id) {
	return database.read((connection) => selectProvider(connection, id));
}

/**
 * Updates the provider with the given `id`, or inserts one if there is none.
 * @param {object} database
 * @param {object} provider The output of providerSchema, with an optional `id`.
 * @returns {Promise<string>} The id.
 */
export async function saveProvider(database, provider) {
	const id = provider.id ?? database.createId();
	await writeRecordChange(database, (connection, timestamp) =>
		upsertRecord(connection, PROVIDERS, { ...provider, id }, timestamp),
	);
	return id;
}

/**
 * Deletes a provider that no record names.
 * @param {object} database
 * @param {string} id
 * @returns {Promise<void>} Otherwise rejects with code `PROVIDER_IN_USE` and `usageCount`.
 */
export function deleteProvider(database, id) {
	return writeRecordChange(database, async (connection) => {
		const usageCount = (await selectProvider(connection, id))?.usageCount ?? 0;
		if (usageCount > 0) {
			const message = `usageCount of provider ${id} must be 0, received ${usageCount}`;
			throw Object.assign(new Error(message), { code: 'PROVIDER_IN_USE', usageCount });
		}
		await connection.runAsync('DELETE FROM providers WHERE id = ?', [id]);
	});
}
