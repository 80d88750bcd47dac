/** Keys are in the order of the sections on the Referrals tab. */
export const REFERRAL_CATEGORY_LABELS = {
	orthodontics: 'Orthodontics',
	endodontics: 'Endodontics',
	oral_surgery: 'Oral Surgery',
	periodontics: 'Periodontics',
	prosthodontics: 'Prosthodontics',
	pediatric: 'Pediatric',
	other: 'Other',
};

export const REFERRAL_STATUS_LABELS = {
	received: 'Received',
	booked: 'Booked',
	attended: 'Attended',
	closed: 'Closed',
};
