export function createFakeSystemUi() {
	const systemUi = {
		appliedTheme: null,
		async applyTheme(theme) {
			systemUi.appliedTheme = theme;
		},
	};
	return systemUi;
}
