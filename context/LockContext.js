export function useIsLocked() {
	return false;
}
