import { settleUpdates } from '@/test/support/renderApp';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

/** Returns the topmost visible control with a role and name. A dialog renders after its screen. */
export function getControl(name, role = 'button') {
	return screen.getAllByRole(role, { name }).at(-1);
}

export async function pressControl(name, role = 'button') {
	fireEvent.press(getControl(name, role));
	await settleUpdates();
}

export async function longPressControl(name) {
	fireEvent(getControl(name), 'longPress');
	await settleUpdates();
}

export function chooseOption(name) {
	return pressControl(name, 'radio');
}

export async function openTab(name) {
	fireEvent.press(screen.getByLabelText(name));
	await settleUpdates();
}

export function getInput(label) {
	return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export async function enterText(label, text) {
	fireEvent.changeText(getInput(label), text);
	await settleUpdates();
}

/** Opens the date field with `label`, picks a day of the month that it shows, and confirms. */
export async function chooseDate(label, dayName) {
	await pressControl(new RegExp(`^${label},`));
	await chooseOption(dayName);
	await pressControl('Done');
}

/** Runs an event from outside the app, such as a change of app state, and settles its updates. */
export async function runExternalEvent(triggerEvent) {
	await act(async () => {
		triggerEvent();
	});
	await settleUpdates();
}

/** Returns the accessible names of the visible buttons that match, in screen order. */
export function getControlNames(namePattern) {
	return screen
		.queryAllByRole('button', { name: namePattern })
		.map((element) => element.props.accessibilityLabel);
}

/** Presses Android's back button. It has no effect under the iOS preset. */
export function pressBackButton() {
	return runExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
