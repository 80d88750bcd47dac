import { View } from 'react-native';

// An empty bar would look like a separator.
const MIN_FILL_PERCENTAGE = 4;

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
	const percentage = Math.round(fraction * 100);

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percentage}
			className="h-1.5 overflow-hidden rounded-full bg-border"
		>
			<View
				className="h-full rounded-full bg-tint"
				style={{ width: `${Math.max(MIN_FILL_PERCENTAGE, percentage)}%` }}
			/>
		</View>
	);
}
