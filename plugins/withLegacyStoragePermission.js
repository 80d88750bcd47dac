const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier.
 *
 * It cannot be blocked outright: on those versions expo-image-picker opens the camera only with it.
 */
module.exports = function withLegacyStoragePermission(config) {
	return withAndroidManifest(config, (modConfig) => {
		const { manifest } = modConfig.modResults;
		const otherPermissions = manifest['uses-permission'].filter(
			(permission) => permission.$['android:name'] !== PERMISSION_NAME,
		);
		const attributes = {
			'android:name': PERMISSION_NAME,
			'android:maxSdkVersion': ANDROID_9_API_LEVEL,
			'tools:replace': 'android:maxSdkVersion',
		};
		manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
		return modConfig;
	});
};
