const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Random, because a counter would repeat stored identifiers after a reload of the preview. */
export function createRandomUuid() {
	return UUID_TEMPLATE.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

export function createFakeIds() {
	return { createId: createRandomUuid };
}
