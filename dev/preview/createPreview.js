import { openDatabase } from '@/database/openDatabase';
import {
	createBrowserDocumentPicker,
	createBrowserImagePicker,
	createBrowserImageProcessor,
	createBrowserSharing,
} from '@/dev/preview/browserServices';
import { applyStoredOutcomes, clearOutcomes, setOutcome } from '@/dev/preview/fakeOutcomes';
import { createPersistentStorage } from '@/dev/preview/persistentStorage';
import { createSamplePhotoFactory } from '@/dev/preview/samplePhotos';
import { loadSampleData } from '@/dev/sampleData';
import { toCalendarDate } from '@/lib/calendarDates';
import { createFakeServices } from '@/test/fakes';
import { createFakeLocale, LANGUAGE_TAGS } from '@/test/fakes/locale';

/**
 * Creates the preview's services and the operations behind its controls.
 * `reset` and `loadSample` change the stored data; reload the page afterwards to see it.
 */
export async function createPreview() {
	const storage = await createPersistentStorage();
	const { database, files } = storage;
	const services = createFakeServices({
		database,
		files,
		documentPicker: createBrowserDocumentPicker(files),
		imagePicker: createBrowserImagePicker(files),
		imageProcessor: createBrowserImageProcessor(files),
		locale: createFakeLocale(LANGUAGE_TAGS.find((tag) => tag === navigator.language)),
		sharing: createBrowserSharing(files),
	});
	// Loads SQLite and the stored file now, so that the launch benchmark times only the app.
	await (await database.open()).closeAsync();
	applyStoredOutcomes(services);
	performance.mark('fakes-loaded');

	return {
		services,
		waitForWrites: storage.waitForWrites,
		stopPersisting: storage.stopPersisting,
		setOutcome: (controlName, option) => setOutcome(services, controlName, option),

		async reset() {
			clearOutcomes();
			await storage.clear();
		},

		async loadSample(sampleName) {
			await loadSampleData(await openDatabase(services), sampleName, {
				today: toCalendarDate(services.clock.getNow()),
				createPhoto: createSamplePhotoFactory(services),
			});
			await storage.waitForWrites();
		},

		simulateBackground(seconds) {
			services.appState.setState('background');
			services.clock.advance(seconds * 1000);
			services.appState.setState('active');
		},
	};
}
