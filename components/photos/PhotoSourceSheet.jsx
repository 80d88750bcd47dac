import { CardGroup } from '@/components/ui/card';
import { ActionRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

export default function PhotoSourceSheet({ remainingCount, onChoose, onClose }) {
	return (
		<Sheet title="Add photo" onClose={onClose}>
			<CardGroup>
				<ActionRow icon="camera" title="Take a photo" onPress={() => onChoose('camera')} />
				<ActionRow
					icon="image"
					title="Choose from library"
					description={`Up to ${remainingCount} more`}
					onPress={() => onChoose('library')}
				/>
			</CardGroup>
		</Sheet>
	);
}
