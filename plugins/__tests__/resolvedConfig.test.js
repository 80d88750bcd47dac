import packageLock from '@/package-lock.json';
import packageManifest from '@/package.json';
import { PROJECT_ROOT, runExpoCli } from '@/plugins/__tests__/expoCli';
import { AndroidConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

let config;
let androidManifest;
let infoPlist;

function listPermissionAttributes({ manifest }) {
	const elements = [manifest['uses-permission'], manifest['uses-permission-sdk-23']];
	return elements.flatMap((permissions = []) => permissions.map((permission) => permission.$));
}

function readLibraryManifests() {
	const manifestPaths = Object.keys(packageLock.packages)
		.filter((packagePath) => packagePath.startsWith('node_modules/'))
		.flatMap((packagePath) =>
			['android', 'ReactAndroid'].map((sourceDirectory) =>
				path.join(PROJECT_ROOT, packagePath, sourceDirectory, 'src/main/AndroidManifest.xml'),
			),
		)
		.filter((manifestPath) => fs.existsSync(manifestPath));

	return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

// As Gradle's manifest merger does: the union of all manifests, less the names marked "remove".
function mergePermissionNames(manifests) {
	const permissions = manifests.flatMap(listPermissionAttributes);
	const names = new Set(permissions.map((permission) => permission['android:name']));
	permissions
		.filter((permission) => permission['tools:node'] === 'remove')
		.forEach((permission) => names.delete(permission['android:name']));
	return [...names].sort();
}

beforeAll(() => {
	config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']));
	androidManifest = config._internal.modResults.android.manifest;
	infoPlist = config._internal.modResults.ios.infoPlist;
});

describe('resolved Android config', () => {
	it("has only the listed permissions once libraries' manifests are merged", async () => {
		const manifests = [androidManifest, ...(await readLibraryManifests())];

		expect(mergePermissionNames(manifests)).toEqual([
			'android.permission.CAMERA',
			// expo-screen-capture registers a callback at launch that throws without it.
			'android.permission.DETECT_SCREEN_CAPTURE',
			// Debug builds only: see withOfflineAndroidRelease.
			'android.permission.INTERNET',
			'android.permission.USE_BIOMETRIC',
			'android.permission.USE_FINGERPRINT',
			// Android 9 and earlier only: see withLegacyStoragePermission.
			'android.permission.WRITE_EXTERNAL_STORAGE',
		]);
	});

	it('turns system backup off', () => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);

		expect(application.$['android:allowBackup']).toBe('false');
	});

	it('locks no orientation, because the setting would also bind tablets', () => {
		const activity = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);

		expect(activity.$).not.toHaveProperty(['android:screenOrientation']);
	});
});

describe('resolved iOS config', () => {
	it('has only the listed permissions, each with its own explanation', () => {
		const usageDescriptions = Object.fromEntries(
			Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
		);

		expect(usageDescriptions).toEqual({
			NSCalendarsUsageDescription: expect.stringMatching(/^Dentary .* calendar/),
			NSCameraUsageDescription: expect.stringMatching(/^Dentary .* camera/),
			NSFaceIDUsageDescription: expect.stringMatching(/^Dentary .* Face ID/),
			NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Dentary .* Save Image/),
			NSPhotoLibraryUsageDescription: expect.stringMatching(/^Dentary .* photos you choose/),
		});
	});

	it('has no iCloud or other entitlement', () => {
		expect(config._internal.modResults.ios.entitlements).toEqual({});
	});

	it('does not expose Documents through file sharing', () => {
		expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
	});

	it('declares the tel scheme, which canOpenURL requires', () => {
		expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
	});

	it('keeps phones in portrait', () => {
		expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
	});

	it('allows tablets all four orientations and split screen', () => {
		expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
		expect(infoPlist.UIRequiresFullScreen).toBe(false);
	});
});

describe('resolved app config', () => {
	it('has the version of package.json', () => {
		expect(config.version).toBe(packageManifest.version);
	});

	it('has no sitemap route, which would render outside the lock', () => {
		expect(config.extra.router.sitemap).toBe(false);
	});
});
