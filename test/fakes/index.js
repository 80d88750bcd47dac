import { createFakeAppInfo } from '@/test/fakes/appInfo';
import { createFakeAppState } from '@/test/fakes/appState';
import { createFakeBiometrics } from '@/test/fakes/biometrics';
import { createFakeCalendar } from '@/test/fakes/calendar';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeDatabase } from '@/test/fakes/database';
import { createFakeDirectoryPicker } from '@/test/fakes/directoryPicker';
import { createFakeDocumentPicker } from '@/test/fakes/documentPicker';
import { createFakeFiles } from '@/test/fakes/files';
import { createFakeHaptics } from '@/test/fakes/haptics';
import { createFakeIds } from '@/test/fakes/ids';
import { createFakeImagePicker } from '@/test/fakes/imagePicker';
import { createFakeImageProcessor } from '@/test/fakes/imageProcessor';
import { createFakeLinks } from '@/test/fakes/links';
import { createFakeLocale } from '@/test/fakes/locale';
import { createFakePrinter } from '@/test/fakes/printer';
import { createFakePrivacyScreen } from '@/test/fakes/privacyScreen';
import { createFakeSharing } from '@/test/fakes/sharing';
import { createFakeSplash } from '@/test/fakes/splash';
import { createFakeSystemUi } from '@/test/fakes/systemUi';

/**
 * Creates the `services` prop of AppRoot for Jest and the browser preview.
 *
 * @param {object} [overrides] Replacement services by name. The fakes that read or write files use
 *   `overrides.files` when it is given.
 */
export function createFakeServices(overrides = {}) {
	const files = overrides.files ?? createFakeFiles();

	return {
		appInfo: createFakeAppInfo(),
		appState: createFakeAppState(),
		biometrics: createFakeBiometrics(),
		calendar: createFakeCalendar(),
		clock: createFakeClock(),
		database: createFakeDatabase(),
		directoryPicker: createFakeDirectoryPicker(files),
		documentPicker: createFakeDocumentPicker(files),
		files,
		haptics: createFakeHaptics(),
		ids: createFakeIds(),
		imagePicker: createFakeImagePicker(files),
		imageProcessor: createFakeImageProcessor(files),
		links: createFakeLinks(),
		locale: createFakeLocale(),
		printer: createFakePrinter(files),
		privacyScreen: createFakePrivacyScreen(),
		sharing: createFakeSharing(files),
		splash: createFakeSplash(),
		systemUi: createFakeSystemUi(),
		...overrides,
	};
}
