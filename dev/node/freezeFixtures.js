// Writes the fixtures of the current storage version into test/fixtures/. Run it once for each
// released version, and never again for that version.
import { createBackup } from '@/backup/createBackup';
import { SCHEMA_VERSION } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { recordBackup, updateSettings } from '@/database/settings';
import { readSnapshot } from '@/database/snapshot';
import { updateTooth } from '@/database/teeth';
import { loadSampleData } from '@/dev/sampleData';
import { getPhotoUri } from '@/lib/storagePaths';
import { createFakeServices } from '@/test/fakes';
import { TINY_JPEG } from '@/test/fakes/tinyJpeg';
import fs from 'node:fs';

const NOW = new Date('2027-01-10T12:00:00.000Z');

function writeFixture(extension, content) {
	// The flag refuses to replace a fixture that exists.
	fs.writeFileSync(`test/fixtures/version-${SCHEMA_VERSION}.${extension}`, content, { flag: 'wx' });
}

async function freezeFixtures() {
	const services = createFakeServices({ clock: { getNow: () => NOW } });
	const { files, ids } = services;
	const database = await openDatabase(services);

	async function createPhoto() {
		const fileName = `${ids.createId()}.jpg`;
		files.setFileBytes(getPhotoUri(files, fileName), TINY_JPEG.bytes);
		return { fileName, width: TINY_JPEG.width, height: TINY_JPEG.height };
	}
	await loadSampleData(database, 'implant', { today: '2027-01-10', createPhoto });
	await updateTooth(database, 3, { note: 'Sensitive to cold. "Très sensible" 🦷' });
	await updateSettings(database, { lockEnabled: true, appearance: 'dark', toothNotation: 'fdi' });
	const backup = await createBackup({ database, files });
	await recordBackup(database, backup);

	const { createdAt: _createdAt, ...records } = await readSnapshot(database);
	writeFixture('sqlite', services.database.exportBytes());
	writeFixture('dentalbackup', files.getFileBytes(backup.uri));
	writeFixture('records.json', `${JSON.stringify(records, null, '\t')}\n`);
}

freezeFixtures();
