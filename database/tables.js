// Each table lists the camelCase `fields` of its records. A column is the field's name in
// snake_case. `derivedFields` are computed from the record when it is inserted or saved.
import { REFERRAL_CATEGORY_LABELS } from '@/constants/referrals';
import { PROCEDURE_TYPE_LABELS } from '@/constants/treatments';
import { toCalendarDate } from '@/lib/calendarDates';
import { normalizeSearchText } from '@/lib/searchText';

// The padding lets a pattern require a boundary on both sides of a term. A tab sorts before every
// printable character, so ordering by search_text orders by the first value.
function createSearchText(...values) {
	return normalizeSearchText(`\t${values.filter(Boolean).join('\t')}\t`);
}

// As text, "2012" and "2012-05" sort at the start of their periods.
function getHistoryDate({ status, completedDate, scheduledDate, updatedAt }) {
	if (status === 'pending') return null;
	if (status === 'completed') return completedDate;
	return scheduledDate ?? toCalendarDate(new Date(updatedAt));
}

export const TEETH = { name: 'teeth', fields: ['number', 'isMissing', 'missingSince', 'note'] };

export const PROVIDERS = {
	name: 'providers',
	fields: ['id', 'name', 'practice', 'specialty', 'phone', 'notes', 'createdAt', 'updatedAt'],
	derivedFields: { searchText: ({ name, practice }) => createSearchText(name, practice) },
};

export const TREATMENT_TEETH = { name: 'treatment_teeth', fields: ['treatmentId', 'toothNumber'] };

export const TREATMENTS = {
	name: 'treatments',
	fields: [
		'id',
		'procedureName',
		'procedureType',
		'status',
		'scheduledDate',
		'scheduledTime',
		'completedDate',
		'providerId',
		'costCents',
		'reimbursedCents',
		'currencyCode',
		'notes',
		'createdAt',
		'updatedAt',
	],
	derivedFields: {
		historyDate: getHistoryDate,
		searchText: ({ procedureName, procedureType, notes }) =>
			createSearchText(procedureName, PROCEDURE_TYPE_LABELS[procedureType], notes),
	},
	toothTable: TREATMENT_TEETH,
	/** The field by which tooth links and photos refer to a record of this table. */
	foreignKey: 'treatmentId',
	providerFields: ['providerId'],
};

export const REFERRAL_TEETH = { name: 'referral_teeth', fields: ['referralId', 'toothNumber'] };

export const REFERRALS = {
	name: 'referrals',
	fields: [
		'id',
		'category',
		'specialistId',
		'referringProviderId',
		'reason',
		'referralDate',
		'appointmentAt',
		'status',
		'notes',
		'createdAt',
		'updatedAt',
	],
	derivedFields: {
		searchText: ({ reason, category, notes }) =>
			createSearchText(reason, REFERRAL_CATEGORY_LABELS[category], notes),
	},
	toothTable: REFERRAL_TEETH,
	foreignKey: 'referralId',
	providerFields: ['specialistId', 'referringProviderId'],
};

export const PHOTOS = {
	name: 'photos',
	fields: ['id', 'treatmentId', 'referralId', 'fileName', 'width', 'height', 'createdAt'],
};
