// Builds the WHERE conditions of the treatment and referral lists. A condition is { sql, params }.
import { createPlaceholders, toColumnName } from '@/database/statements';
import { parseSearchQuery } from '@/lib/searchText';

function joinConditions(conditions, operator) {
	return {
		sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
		params: conditions.flatMap(({ params }) => params),
	};
}

function matchAnyTooth(toothNumbers) {
	return { sql: `tooth_number IN ${createPlaceholders(toothNumbers)}`, params: toothNumbers };
}

function matchLinkedTooth(table, toothNumbers) {
	const toothMatch = matchAnyTooth(toothNumbers);
	return {
		sql: `${table.name}.id IN (
			SELECT ${toColumnName(table.foreignKey)} FROM ${table.toothTable.name} WHERE ${toothMatch.sql}
		)`,
		params: toothMatch.params,
	};
}

// instr() gives no character a special meaning. A label is alphanumeric, so it is safe in a GLOB
// pattern, which matches it only as a whole token: "3" is not found in "2013".
function matchColumn(column, term) {
	if (term.kind === 'word') return { sql: `instr(${column}, ?)`, params: [term.text] };
	return {
		sql: `(instr(${column}, ?) AND ${column} GLOB ?)`,
		params: [term.text, `*[^0-9]${term.text}[^0-9]*`],
	};
}

function matchText(table, term) {
	const providerMatch = matchColumn('providers.search_text', term);
	const providerConditions = table.providerFields.map((field) => ({
		// The unary plus keeps the planner on the index that gives the list's order.
		sql: `+${table.name}.${toColumnName(field)} IN (
			SELECT providers.id FROM providers WHERE ${providerMatch.sql}
		)`,
		params: providerMatch.params,
	}));
	return joinConditions(
		[matchColumn(`${table.name}.search_text`, term), ...providerConditions],
		'OR',
	);
}

function matchLabel(table, term) {
	return joinConditions([matchText(table, term), matchLinkedTooth(table, term.toothNumbers)], 'OR');
}

// Each term must match the text or a tooth's name, and it must be the same tooth for all terms.
function matchToothName(table, terms) {
	const textConditions = terms.map((term) => matchText(table, term));
	const linkConditions = terms.map((term, index) =>
		joinConditions([matchAnyTooth(term.toothNumbers), textConditions[index]], 'OR'),
	);
	const linkMatch = joinConditions(linkConditions, 'AND');
	const toothCondition = {
		sql: `EXISTS (
			SELECT 1 FROM ${table.toothTable.name}
			WHERE ${toColumnName(table.foreignKey)} = ${table.name}.id AND ${linkMatch.sql}
		)`,
		params: linkMatch.params,
	};
	return joinConditions([joinConditions(textConditions, 'AND'), toothCondition], 'OR');
}

function createSearchConditions(table, { text, notation }) {
	const conditions = [];
	const toothNameTerms = [];
	for (const term of parseSearchQuery(text, notation)) {
		if (term.toothNumbers.length === 0) conditions.push(matchText(table, term));
		else if (term.kind === 'label') conditions.push(matchLabel(table, term));
		else toothNameTerms.push(term);
	}
	if (toothNameTerms.length > 0) conditions.push(matchToothName(table, toothNameTerms));
	return conditions;
}

/**
 * Creates the condition for a list's search and tooth filter. With neither, it matches every row.
 * @param {object} table TREATMENTS or REFERRALS.
 * @param {{ search?: { text: string, notation: string }, toothNumber?: number }} filter
 * @returns {{ sql: string, params: unknown[] }}
 */
export function createListCondition(table, { search, toothNumber }) {
	const conditions = search ? createSearchConditions(table, search) : [];
	if (toothNumber) conditions.push(matchLinkedTooth(table, [toothNumber]));
	return conditions.length > 0 ? joinConditions(conditions, 'AND') : { sql: 'TRUE', params: [] };
}
