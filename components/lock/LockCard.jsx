import { CardGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/row';
import { useLockState } from '@/context/LockContext';
import { useLockToggle } from '@/hooks/useLockToggle';
import { useSettings } from '@/hooks/useSettings';
import { describeLockSetting } from '@/lib/lockText';

export default function LockCard() {
	const { lockEnabled } = useSettings();
	const capability = useLockState((state) => state.capability);
	const changeLockSetting = useLockToggle();

	return (
		<CardGroup>
			<SwitchRow
				icon="lock"
				isChecked={lockEnabled}
				onChange={changeLockSetting}
				{...describeLockSetting(capability, lockEnabled)}
			/>
		</CardGroup>
	);
}
