import { UPPER_TOOTH_NUMBERS } from '@/constants/teeth';
import { openTestDatabase } from '@/database/__tests__/testDatabase';
import { readSummaryRecords } from '@/database/summary';
import { markTeethMissing, updateTooth } from '@/database/teeth';
import { buildSummaryHtml } from '@/lib/summary/document';
import { EN_US } from '@/test/support/locales';
import { addProvider, addReferral, addTreatment } from '@/test/support/records';
import { getSummaryText } from '@/test/support/summaryText';

const BRIDGE = {
	procedureName: 'Bridge',
	procedureType: 'bridge',
	toothNumbers: [3, 4, 5],
	completedDate: '2020-10-13',
};

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

async function buildHtml(options) {
	return buildSummaryHtml(await readSummaryRecords(database), {
		notation: 'universal',
		includesNotes: false,
		includesCosts: false,
		today: '2027-01-10',
		locale: EN_US,
		...options,
	});
}

async function buildText(options) {
	return getSummaryText(await buildHtml(options));
}

async function addRecordsWithNotes(notes) {
	await updateTooth(database, 3, { note: notes });
	await addTreatment(database, { notes });
	await addTreatment(database, { notes, completedDate: '2020' });
	await addReferral(database, { notes, specialistId: await addProvider(database, { notes }) });
}

describe('buildSummaryHtml', () => {
	it('states its date, its notation and who kept the record', async () => {
		expect(await buildText({ notation: 'fdi' })).toContain(
			'Jan 10, 2027 · FDI tooth numbers (Upper right first molar is 16) The patient kept this record',
		);
	});

	it('says what the patient left out', async () => {
		expect(await buildText({ includesNotes: true })).toContain('The patient left out costs.');
	});

	it('says that each of the six sections of an empty history has no record', async () => {
		expect((await buildText()).match(/None recorded\./g)).toHaveLength(6);
	});

	it('numbers the chart in the chosen notation', async () => {
		expect(await buildHtml({ notation: 'palmer' })).toContain('>UR6</text>');
	});

	it('labels the sides of the chart for a reader who is not the patient', async () => {
		expect(await buildHtml()).toContain('>Patient’s right</text>');
	});

	it('has a legend of the four statuses and the marks in use', async () => {
		await addTreatment(database, BRIDGE);

		expect(await buildText()).toContain('Healthy Pending Treated Missing Bridge Missing teeth');
	});

	it('says the marks of the chart in words', async () => {
		await addTreatment(database, BRIDGE);

		expect(await buildText()).toContain('Marks on the chart Bridge: #3, #4, #5');
	});

	it('dates a missing tooth at its precision', async () => {
		await markTeethMissing(database, [17], '2012-05');

		expect(await buildText()).toContain('#17 Lower left third molar, since May 2012');
	});

	it('flags overdue pending work', async () => {
		await addTreatment(database, { scheduledDate: '2027-01-09', scheduledTime: '09:30' });

		expect(await buildText()).toContain('Jan 9, 2027 9:30 AM Overdue Whole mouth Filling');
	});

	it('lists completed work under its tooth, dated at its precision', async () => {
		await addTreatment(database, { toothNumbers: [19], completedDate: '2012' });

		expect(await buildText()).toContain('#19 Lower left first molar · treated 2012 #19 Filling');
	});

	it('adds the type of a procedure whose name does not say it', async () => {
		await addTreatment(database, { procedureName: 'Zirconia cap', procedureType: 'crown' });

		expect(await buildText()).toContain('Zirconia cap Crown');
	});

	it('lists a bridge under each of its teeth', async () => {
		await addTreatment(database, BRIDGE);

		expect((await buildText()).match(/Oct 13, 2020/g)).toHaveLength(3);
	});

	it('prints the cost of a bridge under its first tooth only', async () => {
		await addTreatment(database, { ...BRIDGE, costCents: 310000 });

		expect((await buildText({ includesCosts: true })).match(/\$3,100|Details under #3/g)).toEqual([
			'$3,100',
			'Details under #3',
			'Details under #3',
		]);
	});

	it('lists work on a whole arch once', async () => {
		await addTreatment(database, { toothNumbers: UPPER_TOOTH_NUMBERS, completedDate: '2019' });

		expect(await buildText()).toContain(
			'Provider Whole mouth and many teeth 2019 Upper arch Filling Open referrals',
		);
	});

	it('describes an open referral', async () => {
		await addReferral(database, {
			toothNumbers: [3],
			referringProviderId: await addProvider(database),
			status: 'booked',
			appointmentAt: '2027-02-04T14:15',
		});

		expect(await buildText()).toContain(
			'Jan 5, 2027 #3 Endodontics Lingering pain Northgate Endodontics Referred by Riverside Dental Booked Feb 4, 2027 2:15 PM',
		);
	});

	it('names no teeth for a referral that has none', async () => {
		await addReferral(database);

		expect(await buildText()).toContain('Jan 5, 2027 Endodontics');
	});

	it('lists a provider with the contact details', async () => {
		await addProvider(database, { practice: 'Mill Lane', specialty: 'General', phone: '555 0142' });

		expect(await buildText()).toContain('Riverside Dental Mill Lane General 555 0142');
	});

	it('prints a cost and its reimbursement in the currency of the treatment', async () => {
		await addTreatment(database, { costCents: 42000, reimbursedCents: 8640, currencyCode: 'EUR' });

		expect(await buildText({ includesCosts: true })).toContain('€420.00 €86.40 reimbursed');
	});

	it('prints a cost of zero as a price', async () => {
		await addTreatment(database, { costCents: 0 });

		expect(await buildText({ includesCosts: true })).toContain('Filling $0.00');
	});

	it('holds no amount when costs are omitted', async () => {
		await addTreatment(database, { costCents: 42000, reimbursedCents: 8640 });
		await addTreatment(database, { ...BRIDGE, costCents: 310000 });

		expect(await buildHtml()).not.toContain('$');
	});

	it('prints the notes of teeth, treatments, referrals and providers when included', async () => {
		await addRecordsWithNotes('Private');

		expect((await buildText({ includesNotes: true })).match(/Private/g)).toHaveLength(5);
	});

	it('holds no note when notes are omitted', async () => {
		await addRecordsWithNotes('Private');

		expect(await buildHtml()).not.toContain('Private');
	});

	it('escapes the text of every field', async () => {
		const text = '<script>';
		const fields = { name: text, practice: text, specialty: text, phone: text };
		const providerId = await addProvider(database, fields);
		await addRecordsWithNotes(text);
		await addTreatment(database, { procedureName: text, providerId });
		await addReferral(database, {
			reason: text,
			specialistId: providerId,
			referringProviderId: providerId,
		});

		const html = await buildHtml({ includesNotes: true });

		expect(html.match(/(<|&lt;)script/g)).toEqual(Array(14).fill('&lt;script'));
	});
});
