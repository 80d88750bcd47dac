import { useToothNotation } from '@/context/ToothNotationContext';
import { useState } from 'react';

/** Holds a search field's text. `search` is the list filter, and undefined while the text is blank. */
export function useSearch() {
	const notation = useToothNotation();
	const [text, setText] = useState('');
	return { text, setText, search: text.trim() === '' ? undefined : { text, notation } };
}
