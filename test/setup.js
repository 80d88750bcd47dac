import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// expo-router's testing library installs this mock again, so the hook that it lacks is added here.
jest.mock('react-native-reanimated/mock', () => ({
	...jest.requireActual('react-native-reanimated/mock'),
	useReducedMotion: () => false,
}));

// Jest has no layout, so FlashList is told that it fills a phone and that rows are 100 pt high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
	...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// A warning fails its test. A test that expects one replaces the console method with a spy.
const consoleMessages = [];
console.warn = console.error = (...parts) => consoleMessages.push(format(...parts).slice(0, 1000));

afterEach(() => {
	const [firstMessage] = consoleMessages.splice(0);
	if (firstMessage) throw new Error(`Unexpected console output: ${firstMessage}`);
});
