import SplitView from '@/components/layout/SplitView';
import { DetailHostContext } from '@/context/DetailHostContext';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/**
 * A stack route that shows `Detail` for its `id` parameter and guards the draft on every way out.
 * When a ListDetailTab pushed it and the window then widens, `List` appears beside it.
 */
export default function DetailRoute({ List, Detail }) {
	const { id, origin, ...defaults } = useLocalSearchParams();
	const navigation = useNavigation();
	const isBesideList = useIsWideLayout() && origin === 'list';
	const { isDirty, setIsDirty, runGuarded } = useDraftGuard();
	const isFinishedRef = useRef(false);

	usePreventRemove(isDirty, ({ data }) => {
		const leaveRoute = () => navigation.dispatch(data.action);
		if (isFinishedRef.current) leaveRoute();
		else runGuarded(leaveRoute);
	});

	const host = {
		isBesideList,
		setIsDirty,
		selectRecord: (nextId) => {
			if (nextId !== id) runGuarded(() => navigation.setParams({ id: nextId }));
		},
		closeDetail: () => navigation.goBack(),
		finishEditing: () => {
			isFinishedRef.current = true;
			navigation.goBack();
		},
	};

	return (
		<SplitView
			list={isBesideList && List && <List selectedId={id} onSelect={host.selectRecord} />}
			detail={
				<DetailHostContext key={id} value={host}>
					<Detail id={id} defaults={defaults} />
				</DetailHostContext>
			}
		/>
	);
}
