/*
 * A phone keeps the screens beneath the current one laid out. The browser's navigator removes them
 * from the layout, which makes their lists lose the scroll position and render every row.
 */
#root [aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}

/* The app marks the focused field itself, as on a phone. */
input:focus,
textarea:focus {
	outline: none;
}

/* The CSS minifier turns Tailwind's default grey placeholder into the colour of an empty field. */
body :is(input, textarea):placeholder-shown {
	color: rgb(var(--muted-foreground));
}
