import { useRef } from 'react';

function measureOffset(view, contentView) {
	return new Promise((resolve) => view.measureLayout(contentView, (_x, y) => resolve(y)));
}

/** Scrolls a form to the topmost field that has an error. */
export function useErrorScroll() {
	const scrollViewRef = useRef(null);
	const contentViewRef = useRef(null);
	const fieldViewsRef = useRef({});

	function registerFieldView(name, view) {
		fieldViewsRef.current[name] = view;
	}

	async function scrollToFirstError(errors) {
		const views = Object.keys(errors)
			.map((name) => fieldViewsRef.current[name])
			.filter(Boolean);
		if (views.length === 0) return;
		const offsets = await Promise.all(
			views.map((view) => measureOffset(view, contentViewRef.current)),
		);
		scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - 8 });
	}

	return { scrollViewRef, contentViewRef, registerFieldView, scrollToFirstError };
}
