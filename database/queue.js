/**
 * Runs a task in a transaction, and rolls back if the task or the commit fails.
 * @param {object} connection
 * @param {(connection: object) => Promise<T>} task
 * @returns {Promise<T>}
 * @template T
 */
export async function runTransaction(connection, task) {
	await connection.execAsync('BEGIN IMMEDIATE');
	try {
		const result = await task(connection);
		await connection.execAsync('COMMIT');
		return result;
	} catch (error) {
		// After a disk error SQLite may have rolled back already, and ROLLBACK then fails.
		await connection.execAsync('ROLLBACK').catch(() => {});
		throw error;
	}
}

/**
 * Serializes all access to a connection, so that no statement joins another task's transaction.
 * A task that calls `read` or `write` and awaits the result deadlocks.
 * @param {object} connection
 * @returns {{ read: Function, write: Function, close: Function }} `read` and `write` pass the
 * connection to a task; `write` wraps the task in a transaction.
 */
export function createQueue(connection) {
	let tail = Promise.resolve();

	function enqueueTask(task) {
		const result = tail.then(() => task(connection));
		tail = result.catch(() => {});
		return result;
	}

	return {
		read: enqueueTask,
		write: (task) => enqueueTask(() => runTransaction(connection, task)),
		close: () => enqueueTask(() => connection.closeAsync()),
	};
}
