export const TOOTH_STATUS_LABELS = {
	healthy: 'Healthy',
	pending: 'Pending',
	completed: 'Treated',
	missing: 'Missing',
};

/** As a screen reader says them after the tooth's name. */
export const TOOTH_STATUS_DESCRIPTIONS = {
	healthy: 'healthy',
	pending: 'pending treatment',
	completed: 'treated',
	missing: 'missing',
};

export const TOOTH_MARK_LABELS = {
	root_canal: 'Root canal',
	implant: 'Implant',
	crown: 'Crown',
	bridge: 'Bridge',
	pending_work: 'Work pending',
};
