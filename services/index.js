import { createAppInfoService } from '@/services/appInfo';
import { createAppStateService } from '@/services/appState';
import { createBiometricsService } from '@/services/biometrics';
import { createCalendarService } from '@/services/calendar';
import { createClockService } from '@/services/clock';
import { createDatabaseService } from '@/services/database';
import { createDirectoryPickerService } from '@/services/directoryPicker';
import { createDocumentPickerService } from '@/services/documentPicker';
import { createFilesService } from '@/services/files';
import { createHapticsService } from '@/services/haptics';
import { createIdsService } from '@/services/ids';
import { createImagePickerService } from '@/services/imagePicker';
import { createImageProcessorService } from '@/services/imageProcessor';
import { createLinksService } from '@/services/links';
import { createLocaleService } from '@/services/locale';
import { createPrinterService } from '@/services/printer';
import { createPrivacyScreenService } from '@/services/privacyScreen';
import { createSharingService } from '@/services/sharing';
import { createSplashService } from '@/services/splash';
import { createSystemUiService } from '@/services/systemUi';

/** Creates the `services` prop of AppRoot on a phone or tablet. */
export function createDeviceServices() {
	return {
		appInfo: createAppInfoService(),
		appState: createAppStateService(),
		biometrics: createBiometricsService(),
		calendar: createCalendarService(),
		clock: createClockService(),
		database: createDatabaseService(),
		directoryPicker: createDirectoryPickerService(),
		documentPicker: createDocumentPickerService(),
		files: createFilesService(),
		haptics: createHapticsService(),
		ids: createIdsService(),
		imagePicker: createImagePickerService(),
		imageProcessor: createImageProcessorService(),
		links: createLinksService(),
		locale: createLocaleService(),
		printer: createPrinterService(),
		privacyScreen: createPrivacyScreenService(),
		sharing: createSharingService(),
		splash: createSplashService(),
		systemUi: createSystemUiService(),
	};
}
