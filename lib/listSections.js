/**
 * Turns sorted records into list items, with a heading item before each run of one group.
 * @param {Array<{ id: string }>} records Sorted so that each group's records are adjacent.
 * @param {string} recordType The `type` of the record items.
 * @param {(record: object) => any} getGroup
 * @returns {object[]} `{ type: 'heading', key, group }` and `{ type, key, record, isFirst, isLast }`.
 */
export function buildSectionItems(records, recordType, getGroup) {
	const groups = records.map(getGroup);
	return records.flatMap((record, index) => {
		const group = groups[index];
		const isFirst = index === 0 || groups[index - 1] !== group;
		const isLast = index === records.length - 1 || groups[index + 1] !== group;
		const recordItem = { type: recordType, key: `${group} ${record.id}`, record, isFirst, isLast };
		return isFirst ? [{ type: 'heading', key: `heading ${group}`, group }, recordItem] : recordItem;
	});
}

/**
 * Turns records into list items without headings.
 * @param {Array<{ id: string }>} records
 * @param {string} recordType The `type` of the items.
 * @returns {object[]} `{ type, key, record, isFirst, isLast }`.
 */
export function buildRecordItems(records, recordType) {
	return buildSectionItems(records, recordType, () => recordType).slice(1);
}
