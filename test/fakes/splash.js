export function createFakeSplash() {
	const splash = {
		isHidden: false,
		hide() {
			splash.isHidden = true;
		},
	};
	return splash;
}
