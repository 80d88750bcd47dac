// A column is `{ title, className, buildCell(record) }`. `options` are those of buildSummaryHtml.
import { REFERRAL_CATEGORY_LABELS, REFERRAL_STATUS_LABELS } from '@/constants/referrals';
import { PROCEDURE_TYPE_LABELS } from '@/constants/treatments';
import { isOverdue } from '@/lib/calendarDates';
import { formatCalendarDate, formatTime } from '@/lib/dateFormats';
import { formatMoney } from '@/lib/money';
import { buildDetail } from '@/lib/summary/blocks';
import { createMarkup } from '@/lib/summary/markup';
import { formatToothList } from '@/lib/toothNotation';

function createColumn(title, className, buildCell) {
	return { title, className, buildCell };
}

function buildTitledCell(title, ...details) {
	return createMarkup`<b>${title}</b>${details.map(buildDetail)}`;
}

function buildDateCell(treatment, { locale, today }) {
	const { status, completedDate, scheduledDate, scheduledTime } = treatment;
	if (status === 'completed') return formatCalendarDate(completedDate, locale);
	if (scheduledDate === null) return 'No date yet';
	return [
		formatCalendarDate(scheduledDate, locale),
		buildDetail(scheduledTime && formatTime(scheduledTime, locale)),
		isOverdue(treatment, today) && createMarkup`<p><b>Overdue</b></p>`,
	];
}

// A name such as "Zirconia cap" does not say which type of procedure it was.
function buildProcedureCell({ procedureName, procedureType, crossReference }) {
	const typeLabel = PROCEDURE_TYPE_LABELS[procedureType];
	const isTypeImplied =
		procedureType === 'other' || procedureName.toLowerCase().includes(typeLabel.toLowerCase());
	return buildTitledCell(procedureName, !isTypeImplied && typeLabel, crossReference);
}

function buildCostCell({ costCents, reimbursedCents, currencyCode }, { locale }) {
	if (costCents === null) return null;
	const formatAmount = (cents) => formatMoney(cents, currencyCode, locale);
	return [
		formatAmount(costCents),
		buildDetail(reimbursedCents !== null && `${formatAmount(reimbursedCents)} reimbursed`),
	];
}

function buildReferralStatusCell({ status, appointmentAt }, { locale }) {
	const [date, time] = appointmentAt?.split('T') ?? [];
	return [
		REFERRAL_STATUS_LABELS[status],
		buildDetail(date && formatCalendarDate(date, locale)),
		buildDetail(time && formatTime(time, locale)),
	];
}

/**
 * Creates the columns of pending and completed treatments.
 * @param {object} options
 * @returns {object[]}
 */
export function createTreatmentColumns(options) {
	const columns = [
		createColumn('Date', 'narrow', (treatment) => buildDateCell(treatment, options)),
		createColumn('Teeth', 'narrow', ({ toothNumbers }) =>
			formatToothList(toothNumbers, options.notation),
		),
		createColumn('Treatment', 'fluid', buildProcedureCell),
		createColumn('Provider', 'wide', ({ providerName }) => providerName),
	];
	const costColumn = createColumn('Cost', 'amount', (treatment) =>
		buildCostCell(treatment, options),
	);
	return options.includesCosts ? [...columns, costColumn] : columns;
}

/**
 * Creates the columns of referrals.
 * @param {object} options
 * @returns {object[]}
 */
export function createReferralColumns(options) {
	return [
		createColumn('Referred', 'narrow', ({ referralDate }) =>
			formatCalendarDate(referralDate, options.locale),
		),
		createColumn(
			'Teeth',
			'narrow',
			({ toothNumbers }) =>
				toothNumbers.length > 0 && formatToothList(toothNumbers, options.notation),
		),
		createColumn('Referral', 'fluid', ({ category, reason }) => [
			buildTitledCell(REFERRAL_CATEGORY_LABELS[category]),
			createMarkup`<p>${reason}</p>`,
		]),
		createColumn('Specialist', 'wide', ({ specialistName, referringProviderName }) => [
			specialistName,
			buildDetail(referringProviderName && `Referred by ${referringProviderName}`),
		]),
		createColumn('Status', 'narrow', (referral) => buildReferralStatusCell(referral, options)),
	];
}

export const PROVIDER_COLUMNS = [
	createColumn('Name', 'fluid', ({ name }) => buildTitledCell(name)),
	createColumn('Practice', 'fluid', ({ practice }) => practice),
	createColumn('Specialty', 'wide', ({ specialty }) => specialty),
	createColumn('Phone', 'wide', ({ phone }) => phone),
];
