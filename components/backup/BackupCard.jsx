export default function BackupCard() {
	return null;
}
