import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

const SHAPE_COMPONENTS = { circle: Circle, path: Path, text: Text };

/** Renders a drawing from lib/chartDrawings. It takes no touches and screen readers skip it. */
export default function Drawing({ drawing: { viewBox, shapes }, height }) {
	return (
		<View aria-hidden className="pointer-events-none">
			<Svg
				width={(height * viewBox.width) / viewBox.height}
				height={height}
				viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
			>
				{shapes.map(({ tag, text, ...attributes }, index) => {
					const Shape = SHAPE_COMPONENTS[tag];
					return (
						<Shape key={index} {...attributes}>
							{text}
						</Shape>
					);
				})}
			</Svg>
		</View>
	);
}
