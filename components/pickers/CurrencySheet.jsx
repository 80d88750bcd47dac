import { CardGroup } from '@/components/ui/card';
import { SearchInput } from '@/components/ui/input';
import { RadioRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/useLocale';
import { findCurrencyCodes, formatCurrencyName } from '@/lib/currencies';
import { useState } from 'react';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF'];

// The search text lives inside the portal: a controlled input loses keystrokes when its value
// arrives through the portal a render late.
function CurrencyOptions({ currencyCode, onSelect }) {
	const locale = useLocale();
	const [searchText, setSearchText] = useState('');
	const codes =
		searchText.trim() === ''
			? [...new Set([currencyCode, locale.currencyCode, ...COMMON_CODES])]
			: findCurrencyCodes(searchText);

	return (
		<>
			<SearchInput label="Search all currencies" value={searchText} onChangeText={setSearchText} />
			{codes.length === 0 ? (
				<Text className="py-4 text-center text-muted-foreground">
					No currency matches. Try its name or three-letter code.
				</Text>
			) : (
				<CardGroup role="radiogroup" aria-label="Currency">
					{codes.map((code) => (
						<RadioRow
							key={code}
							title={formatCurrencyName(code)}
							isChecked={code === currencyCode}
							onPress={() => onSelect(code)}
						/>
					))}
				</CardGroup>
			)}
		</>
	);
}

export default function CurrencySheet({ currencyCode, onSelect, onClose }) {
	return (
		<Sheet title="Currency" onClose={onClose}>
			<CurrencyOptions currencyCode={currencyCode} onSelect={onSelect} />
		</Sheet>
	);
}
