// A scene is one screen, sheet, dialog or state of the app, and the way to reach it: open `path`
// over each of `samples` with the fakes' `outcomes` set, click `controls`, then call `run(page)`.
// The screenshots, the accessibility tests and the network test all tour these scenes.
import { clickControls, openPreview } from '@/dev/browser/previewPage';
import {
	CHART_SCENES,
	FORM_SCENES,
	REFERRAL_SCENES,
	TREATMENT_SCENES,
} from '@/dev/browser/scenes/recordScenes';
import { FAILURE_SCENES, SETTINGS_SCENES } from '@/dev/browser/scenes/settingsScenes';

const DOM_IDLE_MS = 500;

export const SCENES = [
	...CHART_SCENES,
	...TREATMENT_SCENES,
	...FORM_SCENES,
	...REFERRAL_SCENES,
	...SETTINGS_SCENES,
	...FAILURE_SCENES,
].map((scene) => ({ samples: ['typical'], outcomes: {}, controls: [], ...scene }));

/** Resolves once the page has not changed for longer than any of the app's animations lasts. */
export function waitUntilIdle(page) {
	return page.evaluate(
		(idleMs) =>
			new Promise((resolve) => {
				let timerId = setTimeout(resolve, idleMs);
				new MutationObserver(() => {
					clearTimeout(timerId);
					timerId = setTimeout(resolve, idleMs);
				}).observe(document.body, { childList: true, subtree: true });
			}),
		DOM_IDLE_MS,
	);
}

/** Opens a scene in a new page of an unused browser context, over the sample `sampleName`. */
export async function openScene(page, { path, outcomes, controls, run }, sampleName) {
	await openPreview(page, { path: '/about' });
	await page.evaluate(
		async (settings) => {
			const { preview } = window;
			if (settings.sampleName !== 'empty') await preview.loadSample(settings.sampleName);
			Object.entries(settings.outcomes).forEach((outcome) => preview.setOutcome(...outcome));
		},
		{ sampleName, outcomes },
	);
	await openPreview(page, { path });
	await clickControls(page, ...controls);
	await run?.(page);
	await waitUntilIdle(page);
}
