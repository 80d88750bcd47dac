// A released migration never changes, so this one repeats the enum values as literals.
// search_text and history_date are derived from the other columns; see tables.js.
export const SCHEMA_VERSION_1 = `
CREATE TABLE teeth (
	number INTEGER PRIMARY KEY CHECK (number BETWEEN 1 AND 32),
	is_missing INTEGER NOT NULL DEFAULT 0 CHECK (is_missing IN (0, 1)),
	missing_since TEXT,
	note TEXT
) STRICT;

WITH RECURSIVE numbers (number) AS (
	SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < 32
)
INSERT INTO teeth (number) SELECT number FROM numbers;

CREATE TABLE providers (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL CHECK (name != ''),
	practice TEXT,
	specialty TEXT,
	phone TEXT,
	notes TEXT,
	created_at TEXT NOT NULL,
	updated_at TEXT NOT NULL,
	search_text TEXT NOT NULL
) STRICT;

CREATE INDEX providers_by_name ON providers (search_text);

CREATE TABLE treatments (
	id TEXT PRIMARY KEY,
	procedure_name TEXT NOT NULL CHECK (length(procedure_name) BETWEEN 1 AND 120),
	procedure_type TEXT NOT NULL CHECK (procedure_type IN (
		'filling', 'crown', 'root_canal', 'extraction', 'cleaning', 'implant', 'bridge',
		'whitening', 'other'
	)),
	status TEXT NOT NULL CHECK (status IN ('pending', 'completed', 'cancelled')),
	scheduled_date TEXT,
	scheduled_time TEXT CHECK (scheduled_time IS NULL OR scheduled_date IS NOT NULL),
	completed_date TEXT CHECK (completed_date IS NOT NULL OR status != 'completed'),
	history_date TEXT CHECK ((history_date IS NULL) = (status = 'pending')),
	provider_id TEXT REFERENCES providers (id),
	cost_cents INTEGER CHECK (cost_cents >= 0),
	reimbursed_cents INTEGER CHECK (reimbursed_cents BETWEEN 0 AND coalesce(cost_cents, -1)),
	currency_code TEXT NOT NULL CHECK (currency_code GLOB '[A-Z][A-Z][A-Z]'),
	created_at TEXT NOT NULL,
	updated_at TEXT NOT NULL,
	search_text TEXT NOT NULL,
	notes TEXT
) STRICT;

CREATE INDEX treatments_pending
	ON treatments (scheduled_date IS NULL, scheduled_date, scheduled_time, created_at)
	WHERE status = 'pending';
CREATE INDEX treatments_history ON treatments (history_date, created_at)
	WHERE status != 'pending';
CREATE INDEX treatments_by_type ON treatments (procedure_type, status, completed_date, id);
CREATE INDEX treatments_by_provider ON treatments (provider_id);
CREATE INDEX treatments_spending
	ON treatments (
		status, currency_code, substr(completed_date, 1, 4), cost_cents, reimbursed_cents
	)
	WHERE cost_cents IS NOT NULL;

CREATE TABLE treatment_teeth (
	treatment_id TEXT NOT NULL REFERENCES treatments (id) ON DELETE CASCADE,
	tooth_number INTEGER NOT NULL REFERENCES teeth (number),
	PRIMARY KEY (treatment_id, tooth_number)
) STRICT, WITHOUT ROWID;

CREATE INDEX treatment_teeth_by_tooth ON treatment_teeth (tooth_number);

CREATE TABLE referrals (
	id TEXT PRIMARY KEY,
	category TEXT NOT NULL,
	category_rank INTEGER NOT NULL GENERATED ALWAYS AS (CASE category
		WHEN 'orthodontics' THEN 1
		WHEN 'endodontics' THEN 2
		WHEN 'oral_surgery' THEN 3
		WHEN 'periodontics' THEN 4
		WHEN 'prosthodontics' THEN 5
		WHEN 'pediatric' THEN 6
		WHEN 'other' THEN 7
	END) STORED,
	specialist_id TEXT NOT NULL REFERENCES providers (id),
	referring_provider_id TEXT REFERENCES providers (id),
	reason TEXT NOT NULL CHECK (length(reason) BETWEEN 1 AND 500),
	referral_date TEXT NOT NULL,
	appointment_at TEXT,
	status TEXT NOT NULL CHECK (status IN ('received', 'booked', 'attended', 'closed')),
	created_at TEXT NOT NULL,
	updated_at TEXT NOT NULL,
	search_text TEXT NOT NULL,
	notes TEXT
) STRICT;

CREATE INDEX referrals_by_category ON referrals (category_rank DESC, referral_date, created_at);
CREATE INDEX referrals_upcoming ON referrals (appointment_at)
	WHERE status IN ('received', 'booked');
CREATE INDEX referrals_by_specialist ON referrals (specialist_id);
CREATE INDEX referrals_by_referring_provider ON referrals (referring_provider_id, specialist_id);

CREATE TABLE referral_teeth (
	referral_id TEXT NOT NULL REFERENCES referrals (id) ON DELETE CASCADE,
	tooth_number INTEGER NOT NULL REFERENCES teeth (number),
	PRIMARY KEY (referral_id, tooth_number)
) STRICT, WITHOUT ROWID;

CREATE INDEX referral_teeth_by_tooth ON referral_teeth (tooth_number);

CREATE TABLE photos (
	sequence_number INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	treatment_id TEXT REFERENCES treatments (id) ON DELETE CASCADE,
	referral_id TEXT REFERENCES referrals (id) ON DELETE CASCADE,
	file_name TEXT NOT NULL,
	width INTEGER NOT NULL CHECK (width > 0),
	height INTEGER NOT NULL CHECK (height > 0),
	created_at TEXT NOT NULL,
	CHECK ((treatment_id IS NULL) != (referral_id IS NULL))
) STRICT;

CREATE INDEX photos_by_treatment ON photos (treatment_id);
CREATE INDEX photos_by_referral ON photos (referral_id);

CREATE TABLE settings (
	id INTEGER PRIMARY KEY CHECK (id = 1),
	lock_enabled INTEGER NOT NULL DEFAULT 0 CHECK (lock_enabled IN (0, 1)),
	appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
	tooth_notation TEXT NOT NULL DEFAULT 'universal'
		CHECK (tooth_notation IN ('universal', 'fdi', 'palmer')),
	last_backup_at TEXT,
	backup_needed_since TEXT,
	last_change_at TEXT
) STRICT;

INSERT INTO settings (id) VALUES (1);
`;
