export default function EraseCard() {
	return null;
}
