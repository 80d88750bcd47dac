import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/**
 * Creates a database service over sql.js, which is SQLite compiled to WebAssembly. The data
 * outlives a connection, so closing and opening acts as a restart.
 * @param {object} [options]
 * @param {Uint8Array} [options.initialBytes] A database file, as returned by `exportBytes`.
 * @param {() => void} [options.onCommit] Called after each commit.
 */
export function createFakeDatabase({ initialBytes, onCommit } = {}) {
	let sqlite = null;
	let failingWriteNumber = null;
	let areReadsSuspended = false;

	// A write is a runAsync call or a COMMIT.
	function countWrite() {
		service.writeCount += 1;
		if (service.writeCount === failingWriteNumber) throw new Error('database or disk is full');
	}

	function selectRows(sql, params) {
		if (areReadsSuspended) return new Promise(() => {});
		if (service.isReadFailing) throw new Error('disk I/O error');
		const statement = sqlite.prepare(sql, params);
		try {
			const rows = [];
			while (statement.step()) rows.push(statement.getAsObject());
			return rows;
		} finally {
			statement.free();
		}
	}

	function createConnection() {
		let isClosed = false;
		const requireOpen =
			(operation) =>
			async (...parameters) => {
				if (isClosed) throw new Error('Access to closed resource');
				return operation(...parameters);
			};

		return {
			execAsync: requireOpen((sql) => {
				if (sql === 'COMMIT') countWrite();
				sqlite.exec(sql);
				if (sql === 'COMMIT') onCommit?.();
			}),
			runAsync: requireOpen((sql, params) => {
				countWrite();
				return { changes: sqlite.run(sql, params).getRowsModified() };
			}),
			getAllAsync: requireOpen(selectRows),
			getFirstAsync: requireOpen(async (sql, params) => (await selectRows(sql, params))[0] ?? null),
			closeAsync: requireOpen(() => {
				isClosed = true;
			}),
		};
	}

	const service = {
		writeCount: 0,
		isOpenFailing: false,
		isReadFailing: false,

		async open() {
			if (service.isOpenFailing) throw new Error('unable to open database file');
			const { Database } = await initSqlJs();
			// sql.js writes into the array that it is given.
			sqlite ??= new Database(initialBytes && Uint8Array.from(initialBytes));
			return createConnection();
		},

		/** Returns the committed data as a database file. An open transaction is rolled back. */
		exportBytes() {
			if (sqlite === null) return initialBytes;
			// export() reopens the database, which resets the connection's pragmas.
			const [[foreignKeys]] = sqlite.exec('PRAGMA foreign_keys')[0].values;
			const bytes = sqlite.export();
			sqlite.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
			return bytes;
		},

		/** Fails one later write; 1 is the next. */
		failNthWrite(writeNumber) {
			failingWriteNumber = service.writeCount + writeNumber;
		},
		failNextWrite: () => service.failNthWrite(1),
		/** Leaves every later read unanswered, so that a screen stays in its loading state. */
		suspendReads() {
			areReadsSuspended = true;
		},
		setOpenFailure(isFailing) {
			service.isOpenFailing = isFailing;
		},
		setReadFailure(isFailing) {
			service.isReadFailing = isFailing;
		},
	};
	return service;
}
