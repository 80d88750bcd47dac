import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { joinParts } from '@/lib/text';

export default function ProviderSheet({
	title,
	providers,
	providerId,
	onSelect,
	onCreate,
	onManage,
	onClose,
}) {
	const footer = (
		<>
			<Button label="New provider" icon="plus" variant="tinted" onPress={onCreate} />
			{providers.length > 0 && (
				<Button label="Manage providers" variant="plain" onPress={onManage} />
			)}
		</>
	);

	return (
		<Sheet title={title} footer={footer} onClose={onClose}>
			{providers.length === 0 ? (
				<Text className="text-muted-foreground">
					Add your dentist or specialist once, and choose them here from then on.
				</Text>
			) : (
				<CardGroup role="radiogroup" aria-label={title}>
					{providers.map(({ id, name, practice, specialty }) => (
						<RadioRow
							key={id}
							title={name}
							maxLineCount={2}
							description={joinParts([specialty, practice])}
							isChecked={id === providerId}
							onPress={() => onSelect(id)}
						/>
					))}
				</CardGroup>
			)}
		</Sheet>
	);
}
