function createAmounts(paidCents, reimbursedCents) {
	return { paidCents, reimbursedCents, outOfPocketCents: paidCents - reimbursedCents };
}

/**
 * Lists the currencies that have paid or planned costs.
 * @param {{ years: object[], planned: object[] }} spending From getSpending.
 * @param {string} deviceCurrencyCode Comes first if it is in use; the others are alphabetical.
 * @returns {string[]}
 */
export function listSpendingCurrencies({ years, planned }, deviceCurrencyCode) {
	const codes = [...new Set([...years, ...planned].map(({ currencyCode }) => currencyCode))].sort();
	const otherCodes = codes.filter((code) => code !== deviceCurrencyCode);
	return codes.includes(deviceCurrencyCode) ? [deviceCurrencyCode, ...otherCodes] : codes;
}

/**
 * Selects and totals the spending in one currency. `total` and each of `years` have `paidCents`,
 * `reimbursedCents` and `outOfPocketCents`.
 * @param {{ years: object[], planned: object[] }} spending From getSpending.
 * @param {string} currencyCode
 * @returns {{ years: object[], total: object, planned: object | null }} Newest year first.
 */
export function getCurrencySpending(spending, currencyCode) {
	const hasCurrency = (row) => row.currencyCode === currencyCode;
	const years = spending.years
		.filter(hasCurrency)
		.map((row) => ({ year: row.year, ...createAmounts(row.paidCents, row.reimbursedCents) }));
	const sumField = (field) => years.reduce((total, row) => total + row[field], 0);

	return {
		years,
		total: createAmounts(sumField('paidCents'), sumField('reimbursedCents')),
		planned: spending.planned.find(hasCurrency) ?? null,
	};
}
