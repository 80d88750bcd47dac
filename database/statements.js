// Builds and runs the statements that all tables share. Only table and column names are
// interpolated into SQL; every value is bound.

// Every call is a native round trip. With 16 columns, a batch binds 8,000 of the 32,766 parameters
// that SQLite allows.
const INSERT_BATCH_SIZE = 500;

/**
 * Converts a field name to its column name.
 * @param {string} field For example "providerId".
 * @returns {string} For example "provider_id".
 */
export function toColumnName(field) {
	return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Creates a SELECT list whose rows have a table's camelCase fields.
 * @param {{ name: string, fields: string[] }} table
 * @returns {string}
 */
export function createSelectList({ name, fields }) {
	return fields.map((field) => `${name}.${toColumnName(field)} AS ${field}`).join(', ');
}

/**
 * Creates a parenthesized list with one placeholder for each value.
 * @param {unknown[]} values
 * @returns {string} For example "(?, ?)".
 */
export function createPlaceholders(values) {
	return `(${values.map(() => '?').join(', ')})`;
}

function getWrittenFields({ fields, derivedFields = {} }) {
	return [...fields, ...Object.keys(derivedFields)];
}

/**
 * Inserts records in batches. An absent field is stored as null.
 * @param {object} connection
 * @param {object} table
 * @param {object[]} records
 * @param {string} [conflictClause] An ON CONFLICT clause.
 */
export async function insertRecords(connection, table, records, conflictClause = '') {
	const columns = getWrittenFields(table).map(toColumnName);
	const placeholders = createPlaceholders(columns);
	const deriveFunctions = Object.values(table.derivedFields ?? {});

	for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
		const batch = records.slice(start, start + INSERT_BATCH_SIZE);
		const params = [];
		for (const record of batch) {
			for (const field of table.fields) params.push(record[field] ?? null);
			for (const deriveValue of deriveFunctions) params.push(deriveValue(record) ?? null);
		}
		await connection.runAsync(
			`INSERT INTO ${table.name} (${columns.join(', ')})
			VALUES ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
			params,
		);
	}
}

/**
 * Inserts a record, or overwrites every field but `createdAt` of the record with the same id.
 * @param {object} connection
 * @param {object} table
 * @param {object} record
 * @param {string} timestamp The new `updatedAt`, and the `createdAt` of an inserted record.
 */
export function upsertRecord(connection, table, record, timestamp) {
	const assignments = getWrittenFields(table)
		.filter((field) => field !== 'id' && field !== 'createdAt')
		.map(toColumnName)
		.map((column) => `${column} = excluded.${column}`);
	return insertRecords(
		connection,
		table,
		[{ ...record, createdAt: timestamp, updatedAt: timestamp }],
		`ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
	);
}

/**
 * Updates the given fields of the rows that match a condition.
 * @param {object} connection
 * @param {{ name: string, fields: string[] }} table
 * @param {object} changes Throws a RangeError for a key that is not in `table.fields`.
 * @param {{ sql: string, params: unknown[] }} condition
 */
export async function updateFields(connection, table, changes, condition) {
	const fields = Object.keys(changes);
	const unknownField = fields.find((field) => !table.fields.includes(field));
	if (unknownField) {
		throw new RangeError(`changes must hold fields of ${table.name}, received ${unknownField}`);
	}
	if (fields.length === 0) return;
	const assignments = fields.map((field) => `${toColumnName(field)} = ?`).join(', ');
	await connection.runAsync(`UPDATE ${table.name} SET ${assignments} WHERE ${condition.sql}`, [
		...fields.map((field) => changes[field] ?? null),
		...condition.params,
	]);
}
