import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/useLocale';
import { formatMoney } from '@/lib/money';
import { View } from 'react-native';

/**
 * A card of labelled amounts, which a screen reader reads as one item.
 * @param {{ title: string, currencyCode: string, lines: object[] }} props Each line is
 * `{ label, cents }`, and the last one is emphasized as the result.
 */
export default function AmountsCard({ title, currencyCode, lines }) {
	const locale = useLocale();
	const formatAmount = (cents) => formatMoney(cents, currencyCode, locale);
	const spokenLines = lines.map(({ label, cents }) => `${label} ${formatAmount(cents)}`);

	return (
		<Card accessible role="group" aria-label={[title, ...spokenLines].join(', ')} className="gap-1">
			<Text variant="title">{title}</Text>
			{lines.map(({ label, cents }, index) => (
				<View key={label} className="flex-row flex-wrap items-center gap-x-3">
					<Text variant="secondary">{label}</Text>
					<Text
						variant={index === lines.length - 1 ? 'title' : 'secondary'}
						className="shrink grow text-right"
					>
						{formatAmount(cents)}
					</Text>
				</View>
			))}
		</Card>
	);
}
