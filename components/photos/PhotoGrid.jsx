import PhotoImage from '@/components/photos/PhotoImage';
import { Pressable, View } from 'react-native';

/** Square thumbnails, three to a row. Both handlers take the photo's index. */
export default function PhotoGrid({ photos, onPhotoPress, onPhotoLongPress }) {
	return (
		<View className="-m-1 flex-row flex-wrap">
			{photos.map((photo, index) => (
				<View key={photo.id} className="w-[33.3%] p-1">
					<Pressable
						role="button"
						aria-label={`Photo ${index + 1} of ${photos.length}`}
						onPress={() => onPhotoPress(index)}
						onLongPress={onPhotoLongPress && (() => onPhotoLongPress(index))}
						className="aspect-square overflow-hidden rounded-lg border border-border bg-card active:opacity-70"
					>
						<PhotoImage fileName={photo.fileName} contentFit="cover" />
					</Pressable>
				</View>
			))}
		</View>
	);
}
