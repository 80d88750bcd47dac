import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the project's Expo CLI offline and returns its standard output. */
export function runExpoCli(cliArguments, workingDirectory = PROJECT_ROOT) {
	const cliPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

	return execFileSync(process.execPath, [cliPath, ...cliArguments], {
		cwd: workingDirectory,
		encoding: 'utf8',
		env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
		stdio: 'pipe',
	});
}
