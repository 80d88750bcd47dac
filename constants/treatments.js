export const PROCEDURE_TYPE_LABELS = {
	filling: 'Filling',
	crown: 'Crown',
	root_canal: 'Root canal',
	extraction: 'Extraction',
	cleaning: 'Cleaning',
	implant: 'Implant',
	bridge: 'Bridge',
	whitening: 'Whitening',
	other: 'Other',
};

export const TREATMENT_STATUS_LABELS = {
	pending: 'Pending',
	completed: 'Completed',
	cancelled: 'Cancelled',
};
