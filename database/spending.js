/**
 * Totals the treatments that have a cost, for each currency separately.
 * @param {object} database
 * @returns {Promise<{ years: object[], planned: object[] }>} `years` totals completed treatments,
 * by currency and then newest year first; `planned` totals pending ones.
 */
export function getSpending(database) {
	return database.read(async (connection) => ({
		years: await connection.getAllAsync(
			`SELECT currency_code AS currencyCode, CAST(substr(completed_date, 1, 4) AS INTEGER) AS year,
				sum(cost_cents) AS paidCents, coalesce(sum(reimbursed_cents), 0) AS reimbursedCents
			FROM treatments WHERE status = 'completed' AND cost_cents IS NOT NULL
			GROUP BY currency_code, substr(completed_date, 1, 4)
			ORDER BY currency_code, year DESC`,
			[],
		),
		planned: await connection.getAllAsync(
			`SELECT currency_code AS currencyCode, sum(cost_cents) AS costCents,
				count(*) AS treatmentCount
			FROM treatments WHERE status = 'pending' AND cost_cents IS NOT NULL
			GROUP BY currency_code ORDER BY currency_code`,
			[],
		),
	}));
}
