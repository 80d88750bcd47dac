import packageManifest from '@/package.json';

export function createFakeAppInfo() {
	return { version: packageManifest.version };
}
