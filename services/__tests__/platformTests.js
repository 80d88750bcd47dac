import { Platform } from 'react-native';

/** Declares a suite only under the Jest preset of `platform`, so the other reports no skipped test. */
export function describeOnPlatform(platform, title, declareTests) {
	if (Platform.OS === platform) describe(`${title} on ${platform}`, declareTests);
}
