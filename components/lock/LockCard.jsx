export default function LockCard() {
	return null;
}
