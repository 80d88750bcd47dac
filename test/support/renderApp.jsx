import { ServicesContext } from '@/context/ServicesContext';
import { openDatabase } from '@/database/openDatabase';
import { createFakeServices } from '@/test/fakes';
import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

// Every screen test starts at noon on Sunday 10 January 2027, local time.
const START_TIME = new Date(2027, 0, 10, 12);
const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 4;

// Loading the routes here keeps a cold Babel cache out of the first test's timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach(routeContext);

function setWindowSize(size) {
	const window = { ...size, scale: 2, fontScale: 1 };
	Dimensions.set({ window, screen: window });
}

/** Runs the pending promises and short timers: queries, mutations and the renders that follow. */
export async function settleUpdates() {
	for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
		await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
	}
	// Jest has no layout, so the chart is told its size when it appears.
	const chartArea = screen.queryByTestId('chart-area', { includeHiddenElements: true });
	if (chartArea?.children.length === 0) {
		fireEvent(chartArea, 'layout', { nativeEvent: { layout: { width: 390, height: 580 } } });
	}
}

async function launchApp(services, url) {
	function ServicesWrapper({ children }) {
		return <ServicesContext value={services}>{children}</ServicesContext>;
	}
	renderRouter('./app', { initialUrl: url, wrapper: ServicesWrapper });
	await settleUpdates();
}

/**
 * Launches the whole app through the real router, on fake services and real SQLite.
 * @param {object} [options]
 * @param {string} [options.url]
 * @param {(database: object, services: object) => Promise<void>} [options.prepareData] Stores records
 *   and sets outcomes before the launch.
 * @param {object} [options.overrides] Replacement services.
 * @param {{ width: number, height: number }} [options.windowSize]
 * @returns {Promise<{ services: object, database: object, restartApp: (url?: string) => Promise<void> }>}
 *   `database` is a second connection, for assertions on what is stored.
 */
export async function renderApp({
	url = '/',
	prepareData,
	overrides,
	windowSize = PHONE_SIZE,
} = {}) {
	jest.useFakeTimers({ now: START_TIME });
	setWindowSize(windowSize);
	const services = createFakeServices(overrides);
	const database = await openDatabase(services);
	await prepareData?.(database, services);
	await launchApp(services, url);

	async function restartApp(restartUrl = '/') {
		screen.unmount();
		await launchApp(services, restartUrl);
	}

	return { services, database, restartApp };
}

/** Rotates or resizes the window. */
export async function resizeWindow(size) {
	act(() => setWindowSize(size));
	await settleUpdates();
}
