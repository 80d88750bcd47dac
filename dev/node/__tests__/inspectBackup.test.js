import { parseJsonBytes, readFixture, readSpecDocument } from '@/test/support/device';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_PATH = path.join(__dirname, '../../..');

describe('npm run backup:inspect', () => {
	let callerPath;

	function runInspect(...commandArguments) {
		const npmArguments = ['--prefix', PROJECT_PATH, 'run', '-s', 'backup:inspect', '--'];
		const options = { cwd: callerPath, encoding: 'utf8' };
		return spawnSync('npm', [...npmArguments, ...commandArguments], options);
	}

	beforeEach(() => {
		callerPath = fs.mkdtempSync(path.join(os.tmpdir(), 'dentary-caller-'));
		const bytes = readFixture('spec-fields-only.dentalbackup');
		fs.writeFileSync(path.join(callerPath, 'my backup #1.json'), bytes);
	});

	afterEach(() => fs.rmSync(callerPath, { recursive: true }));

	it("prints the date and counts of a file in the caller's directory", () => {
		expect(runInspect('my backup #1.json')).toMatchObject({
			status: 0,
			stderr: '',
			stdout:
				'{"createdAt":"2026-12-20T18:30:00.000Z","recordCounts":{"providers":3,"treatments":5,"referrals":2,"photos":2}}\n',
		});
	});

	it('writes a new backup to --output-file', () => {
		runInspect('my backup #1.json', '--output-file', 'output.dentalbackup');

		const output = parseJsonBytes(fs.readFileSync(path.join(callerPath, 'output.dentalbackup')));
		expect(output.treatments).toMatchObject(readSpecDocument().treatments);
	});

	it("prints the user's message for an invalid file and exits with 1", () => {
		fs.writeFileSync(path.join(callerPath, 'cut.json'), '{"format":"dental-ba');

		expect(runInspect('cut.json')).toMatchObject({
			status: 1,
			stdout: '',
			stderr:
				'This file is not a valid backup\nThe file is incomplete. Download or copy it again.\n',
		});
	});

	it('prints the usage without a file', () => {
		expect(runInspect()).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Usage: /) });
	});
});
