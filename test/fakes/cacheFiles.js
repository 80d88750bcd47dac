import { createRandomUuid } from '@/test/fakes/ids';

/** Stores `bytes` under a new name in the cache directory of the fake `files`, and returns its URI. */
export function writeCacheFile(files, extension, bytes) {
	const uri = `${files.cacheDirectory}${createRandomUuid()}.${extension}`;
	files.setFileBytes(uri, bytes);
	return uri;
}
