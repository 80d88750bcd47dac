// Jest skips NativeWind by default. This suite turns it on with the app's own stylesheet, compiled
// as for a phone, to catch classes that work only in the browser preview.
import { updateSettings } from '@/database/settings';
import { chooseOption, getControl, getInput, pressControl } from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';

let stylesheet;

beforeAll(async () => {
	// The NativeWind preset reads this variable when tailwind.config.js loads it.
	process.env.NATIVEWIND_OS = Platform.OS;
	const config = { ...require('@/tailwind.config'), content: ['{app,components}/**/*.jsx'] };
	const source = '@tailwind base; @tailwind utilities;';
	stylesheet = (await postcss([tailwindcss(config)]).process(source, { from: undefined })).css;
	setupAllComponents();
});

beforeEach(() =>
	registerCSS(stylesheet, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }),
);

function renderDarkApp(url) {
	return renderApp({
		url,
		async prepareData(database) {
			await updateSettings(database, { appearance: 'dark' });
			await addTreatment(database, { toothNumbers: [3], scheduledDate: '2026-12-14' });
		},
	});
}

describe('native styles', () => {
	it('gives text its theme colour and the font family of its weight', async () => {
		await renderDarkApp('/tooth/3');

		expect(screen.getByText('#3 Upper right first molar')).toHaveStyle({
			color: 'rgba(255, 255, 255, 1)',
			fontFamily: 'Inter_600SemiBold',
			fontSize: 20,
		});
	});

	it('gives a button its colour, height and radius', async () => {
		await renderDarkApp('/tooth/3');

		expect(getControl('Add treatment')).toHaveStyle({
			backgroundColor: 'rgba(10, 108, 219, 1)',
			minHeight: 48,
			borderRadius: 10,
		});
	});

	it('dims a button while it is pressed', async () => {
		await renderDarkApp('/tooth/3');

		fireEvent(getControl('Add treatment'), 'pressIn');

		expect(getControl('Add treatment').props.style.opacity).toBeCloseTo(0.7);
	});

	it('applies opacity to a theme colour', async () => {
		await renderDarkApp('/appointments');
		await pressControl('Add treatment');
		await pressControl(/^More details/);

		// The compiler stores 0.12 as a 32-bit float.
		expect(getControl('Add photo').props.style.backgroundColor).toMatch(
			/^rgba\(90, 171, 255, 0\.1199/,
		);
	});

	it('outlines an invalid input without remounting it', async () => {
		await renderDarkApp('/treatment/new');
		const input = getInput('Procedure');

		await pressControl('Save');

		expect(input).toBeOnTheScreen();
		expect(input).toHaveStyle({ borderColor: 'rgba(255, 122, 114, 1)' });
	});

	it('colours a placeholder', async () => {
		await renderDarkApp('/treatment/new');

		expect(getInput(/^Cost/).props.placeholderTextColor).toBe('rgba(168, 168, 175, 1)');
	});

	it('themes a sheet in the portal host', async () => {
		await renderDarkApp('/treatment/new');

		await chooseOption('Completed');

		expect(screen.getByText('Today')).toHaveStyle({ color: 'rgba(168, 168, 175, 1)' });
	});

	it('supports every class on the main screens', async () => {
		await renderDarkApp('/');

		await pressControl(/^#3 /);
		await pressControl(/^Filling, /);
		await chooseOption('Completed');

		expect([...getWarnings()]).toEqual([]);
	});
});
