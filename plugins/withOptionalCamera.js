const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Google Play infers from the CAMERA permission that these features are required. */
module.exports = function withOptionalCamera(config) {
	return withAndroidManifest(config, (modConfig) => {
		const { manifest } = modConfig.modResults;
		const otherFeatures = (manifest['uses-feature'] ?? []).filter(
			(feature) => !CAMERA_FEATURES.includes(feature.$['android:name']),
		);
		const cameraFeatures = CAMERA_FEATURES.map((name) => ({
			$: { 'android:name': name, 'android:required': 'false' },
		}));
		manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures];
		return modConfig;
	});
};
