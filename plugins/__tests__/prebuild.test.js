import appConfig from '@/app.json';
import { PROJECT_ROOT, runExpoCli } from '@/plugins/__tests__/expoCli';
import { AndroidConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

let outputDirectory;

// Leaves out the icons and the libraries' plugins, whose image resizing takes most of a prebuild.
function createProjectCopy() {
	const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dentary-prebuild-'));
	const { name, slug, ios, android, plugins } = appConfig.expo;
	const expo = {
		name,
		slug,
		ios: { bundleIdentifier: ios.bundleIdentifier },
		android: { package: android.package },
		plugins: plugins.filter((plugin) => String(plugin).startsWith('./plugins/')),
	};

	fs.writeFileSync(path.join(directory, 'app.json'), JSON.stringify({ expo }));
	fs.copyFileSync(path.join(PROJECT_ROOT, 'package.json'), path.join(directory, 'package.json'));
	for (const linkName of ['node_modules', 'plugins']) {
		fs.symlinkSync(path.join(PROJECT_ROOT, linkName), path.join(directory, linkName), 'junction');
	}
	return directory;
}

function readAndroidXml(relativePath) {
	return XML.readXMLAsync({ path: path.join(outputDirectory, 'android/app/src', relativePath) });
}

async function readPermissionAttributes(sourceSet, permissionName) {
	const { manifest } = await readAndroidXml(`${sourceSet}/AndroidManifest.xml`);
	return manifest['uses-permission']
		.map((permission) => permission.$)
		.filter((attributes) => attributes['android:name'] === permissionName);
}

function readAppDelegate() {
	return fs.readFileSync(path.join(outputDirectory, 'ios/Dentary/AppDelegate.swift'), 'utf8');
}

beforeAll(() => {
	outputDirectory = createProjectCopy();
	runExpoCli(['prebuild', '--no-install'], outputDirectory);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('withOfflineAndroidRelease', () => {
	it('removes INTERNET from release builds', async () => {
		expect(await readPermissionAttributes('release', 'android.permission.INTERNET')).toEqual([
			{ 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
		]);
	});

	it('keeps INTERNET in the manifest that debug builds inherit', async () => {
		expect(await readPermissionAttributes('main', 'android.permission.INTERNET')).toEqual([
			{ 'android:name': 'android.permission.INTERNET' },
		]);
	});
});

describe('withAndroidBackupExclusion', () => {
	it('points the application at the extraction rules', async () => {
		const manifest = await readAndroidXml('main/AndroidManifest.xml');

		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
		expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
	});

	it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
		const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');

		const [{ exclude }] = rules['data-extraction-rules'][section];
		expect(exclude.map((rule) => rule.$)).toEqual([
			{ domain: 'root', path: '.' },
			{ domain: 'file', path: '.' },
			{ domain: 'database', path: '.' },
			{ domain: 'sharedpref', path: '.' },
			{ domain: 'external', path: '.' },
		]);
	});
});

describe('withLegacyStoragePermission', () => {
	it('overrides the API level that libraries declare with 28', async () => {
		const permissionName = 'android.permission.WRITE_EXTERNAL_STORAGE';

		expect(await readPermissionAttributes('main', permissionName)).toEqual([
			{
				'android:name': permissionName,
				'android:maxSdkVersion': '28',
				'tools:replace': 'android:maxSdkVersion',
			},
		]);
	});
});

describe('withOptionalCamera', () => {
	it('declares the camera features as not required', async () => {
		const { manifest } = await readAndroidXml('main/AndroidManifest.xml');

		expect(manifest['uses-feature'].map((feature) => feature.$)).toEqual([
			{ 'android:name': 'android.hardware.camera', 'android:required': 'false' },
			{ 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
		]);
	});
});

describe('withIosBackupExclusion', () => {
	it('excludes Documents at launch, before React Native starts', () => {
		expect(readAppDelegate()).toMatch(
			/didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
		);
	});

	it('adds its code once when prebuild runs again', () => {
		runExpoCli(['prebuild', '--no-install', '--no-clean', '--platform', 'ios'], outputDirectory);

		expect(readAppDelegate().match(/isExcludedFromBackup/g)).toHaveLength(1);
	});
});
