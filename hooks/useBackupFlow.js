import { createDialogs } from '@/backup/flows/dialogs';
import { useDatabase } from '@/context/DatabaseContext';
import { useIsLocked } from '@/context/LockContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useRef, useState } from 'react';

/**
 * Runs one flow of backup/flows/ for its caller. A flow's context holds the services, `database`,
 * `dialogs`, `showToast`, `isAppVisible()`, and `runWrite(write)`, which refreshes every open
 * screen after `write`.
 * @returns {{ dialog: ?object, activeFlow: ?Function, startFlow: (flow: Function) => void }}
 *   Render `dialog` with FlowDialog.
 */
export function useBackupFlow() {
	const services = useServices();
	const database = useDatabase();
	const isLocked = useIsLocked();
	const { showToast } = useToast();
	const { mutateAsync: runWrite } = useWriteMutation((_database, write) => write());
	const isAppVisible = useLatestCallback(
		() => !isLocked && services.appState.getState() === 'active',
	);
	const [dialog, setDialog] = useState(null);
	const [activeFlow, setActiveFlow] = useState(null);
	// A ref, because a second press can arrive before `activeFlow` renders.
	const isStartedRef = useRef(false);

	function finishFlow() {
		isStartedRef.current = false;
		setActiveFlow(null);
		setDialog(null);
	}

	function startFlow(flow) {
		if (isStartedRef.current) return;
		isStartedRef.current = true;
		setActiveFlow(() => flow);
		const dialogs = createDialogs(setDialog, services);
		flow({ ...services, database, dialogs, showToast, isAppVisible, runWrite }).finally(finishFlow);
	}

	return { dialog, activeFlow, startFlow };
}
