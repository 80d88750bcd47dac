import {
	chooseFilesThrough,
	clickControls,
	fillInput,
	locateControl,
} from '@/dev/browser/previewPage';

const ALL_SAMPLES = ['empty', 'typical', 'longest'];
const FILLED_SAMPLES = ['typical', 'longest'];

const HISTORY = ['History', 'radio'];
const TREATMENT_ROW = /^(Crown|Full-arch reconstruction)(?!.*Overdue)/;
const REFERRAL_ROW = /^(Northgate|Dr\. Maximiliane).*photos$/;
const PROVIDER_ROW = /^(City Oral Surgery|Dr\. Maximiliane)/;
const COMPLETE_BUTTON = /^Complete /;

function revealControl(name, role) {
	return (page) => locateControl(page, name, role).scrollIntoViewIfNeeded();
}

async function completeNewTreatment(page, typeLabel) {
	await clickControls(page, [typeLabel, 'radio'], ['Completed', 'radio'], 'Done', 'Save');
}

export const CHART_SCENES = [
	{ name: 'chart', path: '/', samples: [...ALL_SAMPLES, 'implant'] },
	{
		name: 'chart-palmer',
		path: '/tooth-numbers',
		samples: ['implant'],
		controls: [[/^Palmer/, 'radio'], 'Back'],
	},
	{ name: 'tooth', path: '/', samples: ALL_SAMPLES, controls: [/^#3 /] },
	{ name: 'tooth-implant', path: '/', samples: ['implant'], controls: [/^#19 /] },
	{ name: 'tooth-end', path: '/tooth/3', run: revealControl(/^(Edit note|Add a note)/) },
	{ name: 'tooth-note', path: '/tooth/3/note', samples: ALL_SAMPLES },
	{ name: 'tooth-missing-dialog', path: '/tooth/3', controls: [['Missing', 'switch']] },
	{ name: 'tooth-missing-since', path: '/tooth/17', controls: [/^Missing since/] },
	{ name: 'appointments', path: '/appointments', samples: ALL_SAMPLES },
	{ name: 'summary', path: '/summary', samples: ['empty', 'typical'] },
];

export const TREATMENT_SCENES = [
	{ name: 'pending', path: '/treatments', samples: ALL_SAMPLES },
	{ name: 'history', path: '/treatments', samples: FILLED_SAMPLES, controls: [HISTORY] },
	{
		name: 'history-by-tooth',
		path: '/treatments',
		samples: FILLED_SAMPLES,
		controls: [HISTORY, ['By tooth', 'radio']],
	},
	{
		name: 'no-results',
		path: '/treatments',
		run: (page) => fillInput(page, 'Search treatments', 'veneer'),
	},
	{ name: 'completion', path: '/treatments', samples: FILLED_SAMPLES, controls: [COMPLETE_BUTTON] },
	{ name: 'toast', path: '/treatments', controls: [COMPLETE_BUTTON, 'Mark completed'] },
	{ name: 'spending', path: '/spending', samples: [...ALL_SAMPLES, 'large'] },
	{ name: 'treatment-new', path: '/treatments', samples: ['empty'], controls: ['Add treatment'] },
	{ name: 'treatment', path: '/treatments', samples: FILLED_SAMPLES, controls: [TREATMENT_ROW] },
	{
		name: 'treatment-delete',
		path: '/treatments',
		samples: FILLED_SAMPLES,
		controls: [TREATMENT_ROW, 'Delete treatment'],
	},
	{ name: 'treatment-not-found', path: '/treatment/deleted' },
	{
		name: 'extraction-offer',
		path: '/treatment/new?tooth=1',
		run: (page) => completeNewTreatment(page, 'Extraction'),
	},
	{
		name: 'cleaning-offer',
		path: '/treatment/new',
		samples: ['empty'],
		run: (page) => completeNewTreatment(page, 'Cleaning'),
	},
];

export const FORM_SCENES = [
	{ name: 'form-errors', path: '/referral/new', controls: ['Save'] },
	{
		name: 'form-save-failed',
		path: '/treatment/new',
		async run(page) {
			await page.evaluate(() => window.preview.services.database.failNextWrite());
			await clickControls(page, ['Filling', 'radio'], 'Save');
		},
	},
	{ name: 'form-discard', path: '/treatment/new', controls: [['Filling', 'radio'], 'Close'] },
	{
		name: 'form-more-details',
		path: '/treatment/new',
		controls: [/^More details/],
		run: revealControl(/^Reimbursed/, 'textbox'),
	},
	{ name: 'picker-teeth', path: '/treatment/new?tooth=3', controls: [/^Teeth,/] },
	{
		name: 'picker-provider',
		path: '/treatment/new',
		samples: ALL_SAMPLES,
		controls: [/^Provider,/],
	},
	{ name: 'picker-day', path: '/treatment/new', controls: [/^Scheduled date/] },
	{
		name: 'picker-month',
		path: '/treatment/new',
		controls: [
			['Completed', 'radio'],
			['Month', 'radio'],
		],
	},
	{ name: 'picker-year', path: '/treatment/new', controls: [/^Scheduled date/, /choose a year$/] },
	{ name: 'picker-time', path: '/treatment/new', controls: [/^Scheduled date/, 'Done', /^Time,/] },
	{ name: 'picker-currency', path: '/treatment/new', controls: [/^More details/, /^Currency,/] },
	{ name: 'providers', path: '/providers', samples: ALL_SAMPLES },
	{ name: 'provider', path: '/providers', samples: FILLED_SAMPLES, controls: [PROVIDER_ROW] },
];

export const REFERRAL_SCENES = [
	{ name: 'referrals', path: '/referrals', samples: ALL_SAMPLES },
	{ name: 'referral', path: '/referrals', samples: FILLED_SAMPLES, controls: [REFERRAL_ROW] },
	{
		name: 'referral-photos',
		path: '/referrals',
		samples: FILLED_SAMPLES,
		controls: [REFERRAL_ROW],
		run: revealControl('Add photo'),
	},
	{
		name: 'referral-booked',
		path: '/referral/new',
		controls: [/^Appointment date/, 'Done', /^Appointment time/, 'Done'],
		run: revealControl('Notes', 'textbox'),
	},
	{ name: 'photo-source', path: '/referral/new', controls: ['Add photo'] },
	{
		name: 'photo-denied',
		path: '/referral/new',
		outcomes: { 'Camera and photos': 'denied' },
		controls: ['Add photo', 'Take a photo'],
	},
	{
		name: 'photo-failed',
		path: '/referral/new',
		async run(page) {
			await chooseFilesThrough(page, ['Add photo', 'Take a photo'], {
				name: 'damaged.jpg',
				mimeType: 'image/jpeg',
				buffer: Buffer.from('not an image'),
			});
			await page.getByText('could not be added').scrollIntoViewIfNeeded();
		},
	},
	{ name: 'photo-viewer', path: '/referrals', controls: [REFERRAL_ROW, 'Photo 2 of 2'] },
	{
		name: 'photo-delete',
		path: '/referrals',
		controls: [REFERRAL_ROW, 'Photo 2 of 2', 'Delete photo'],
	},
];
