import SplitView from '@/components/layout/SplitView';
import { DetailHostContext } from '@/context/DetailHostContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { getRecordHref } from '@/lib/routes';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * A tab whose `List` opens a `Detail`: in the pane beside it when the window is wide, else by
 * pushing the DetailRoute of `entity`. `List` takes `selectedId` and `onSelect`; `Detail`
 * takes `id`.
 */
export default function ListDetailTab({ List, Detail, entity, placeholder }) {
	const isWide = useIsWideLayout();
	const { setIsDirty, runGuarded } = useDraftGuard();
	const [selectedId, setSelectedId] = useState(null);
	const [saveCount, setSaveCount] = useState(0);

	function selectRecord(id) {
		if (id !== selectedId) runGuarded(() => setSelectedId(id));
	}

	function pushRecord(id) {
		router.navigate(getRecordHref(entity, id, { origin: 'list' }));
	}

	const host = {
		isBesideList: isWide,
		setIsDirty,
		selectRecord,
		closeDetail: () => selectRecord(null),
		finishEditing: (savedId = null) => {
			setSelectedId(isWide ? savedId : null);
			setSaveCount((count) => count + 1);
		},
	};

	useBackHandler(useIsFocused() && selectedId !== null, host.closeDetail);

	return (
		<SplitView
			list={<List selectedId={selectedId} onSelect={isWide ? selectRecord : pushRecord} />}
			placeholder={placeholder}
			detail={
				selectedId && (
					// A new key starts a clean draft after each save.
					<DetailHostContext key={`${selectedId} ${saveCount}`} value={host}>
						<Detail id={selectedId} />
					</DetailHostContext>
				)
			}
		/>
	);
}
