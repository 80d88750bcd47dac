import { useDatabase } from '@/context/DatabaseContext';
import { useIsLocked } from '@/context/LockContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TodayContext';
import { readSummaryRecords } from '@/database/summary';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLocale } from '@/hooks/useLocale';
import { getTemporaryDirectory } from '@/lib/storagePaths';
import { buildSummaryHtml } from '@/lib/summary/document';
import { getPaperSize } from '@/lib/summary/paper';
import { useMutation } from '@tanstack/react-query';

const SHARE_OPTIONS = { mimeType: 'application/pdf', dialogTitle: 'Summary for a dentist' };

async function createSummaryFile(database, { files, ids, printer }, options) {
	const html = buildSummaryHtml(await readSummaryRecords(database), options);
	const { width, height } = getPaperSize(options.locale.regionCode);
	const printedUri = await printer.createPdf({ html, width, height });

	// Android may read a shared file later, so a summary with other options must not replace it.
	const directoryUri = `${getTemporaryDirectory(files, 'share')}${ids.createId()}/`;
	const uri = `${directoryUri}Dental-summary-${options.today}.pdf`;
	await files.createDirectory(directoryUri);
	await files.moveFile(printedUri, uri);
	return uri;
}

/**
 * Creates the summary PDF and opens the share sheet.
 * @returns {{ shareSummary: Function, isCreating: boolean, errorMessage: string | null }}
 * `shareSummary` takes `{ notation, includesNotes, includesCosts }`.
 */
export function useShareSummary() {
	const database = useDatabase();
	const services = useServices();
	const locale = useLocale();
	const today = useToday();
	const isLocked = useIsLocked();
	const getIsLocked = useLatestCallback(() => isLocked);
	const creation = useMutation({
		mutationFn: (choices) => createSummaryFile(database, services, { ...choices, locale, today }),
	});
	const sharing = useMutation({
		mutationFn: (uri) => services.sharing.shareFile(uri, SHARE_OPTIONS),
	});

	// The share sheet is a native window, which would open above the lock screen.
	function shareUnlessLocked(uri) {
		if (!getIsLocked()) sharing.mutate(uri);
	}

	function shareSummary(choices) {
		sharing.reset();
		// A callback of `mutate` does not run after unmount, so leaving the screen opens no sheet.
		creation.mutate(choices, { onSuccess: shareUnlessLocked });
	}

	function getErrorMessage() {
		if (creation.isError) return 'Could not make the PDF. Check your free space and try again.';
		return sharing.isError ? 'Could not share the PDF, try again.' : null;
	}

	return { shareSummary, isCreating: creation.isPending, errorMessage: getErrorMessage() };
}
