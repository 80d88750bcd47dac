// Restores a backup into a temporary database and prints its date and record counts.
import { commitRestore } from '@/backup/commitRestore';
import { createBackup } from '@/backup/createBackup';
import { BackupError } from '@/backup/errors';
import { prepareRestore } from '@/backup/prepareRestore';
import { openDatabase } from '@/database/openDatabase';
import { countRecords } from '@/database/snapshot';
import { createNodeFiles, toPickedFile } from '@/dev/node/nodeFiles';
import { createFakeServices } from '@/test/fakes';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run -s backup:inspect -- FILE [--output-file FILE]';

// npm runs a script in the project root, and passes the caller's directory in INIT_CWD.
function resolveCallerPath(filePath) {
	return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function parseArguments() {
	const { positionals, values } = parseArgs({
		allowPositionals: true,
		options: { 'output-file': { type: 'string' } },
	});
	if (positionals.length !== 1) throw new Error(USAGE);

	const inputPath = resolveCallerPath(positionals[0]);
	if (!fs.statSync(inputPath).isFile()) throw new Error(`FILE must be a file: ${inputPath}`);
	const outputFile = values['output-file'];
	return { inputPath, outputPath: outputFile && resolveCallerPath(outputFile) };
}

async function inspectBackup({ inputPath, outputPath }, rootPath) {
	const services = createFakeServices({ files: createNodeFiles(rootPath) });
	const context = { ...services, database: await openDatabase(services) };

	const stagedRestore = await prepareRestore(toPickedFile(inputPath), context);
	await commitRestore(stagedRestore, context);
	if (outputPath) fs.copyFileSync(new URL((await createBackup(context)).uri), outputPath);

	return { createdAt: stagedRestore.createdAt, recordCounts: await countRecords(context.database) };
}

async function runCommand() {
	const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'dentary-inspect-'));
	try {
		console.log(JSON.stringify(await inspectBackup(parseArguments(), rootPath)));
	} catch (error) {
		console.error(error instanceof BackupError ? `${error.title}\n${error.detail}` : error.message);
		process.exitCode = 1;
	} finally {
		fs.rmSync(rootPath, { recursive: true });
	}
}

runCommand();
