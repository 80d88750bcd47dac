import { PRINT_MARGIN } from '@/constants/layout';
import { THEME_COLORS } from '@/constants/theme';
import { createMarkup } from '@/lib/summary/markup';

/** Theme colours for paper. The fills of the four statuses differ in lightness, not only in hue. */
export const PRINT_COLORS = {
	...THEME_COLORS.light,
	gum: '#FAF0F0',
	border: '#E2E2E2',
	enamelStroke: '#666666',
	mutedForeground: '#4A4A4A',
	pendingFill: '#E08E00',
	pendingStroke: '#3D2800',
	warning: '#000000',
	primary: '#0B2F63',
	tint: '#0B2F63',
};

// Android takes its page margins from @page. A WebView without margin boxes omits the page number.
export const SUMMARY_STYLES = createMarkup`
@page {
	margin: ${PRINT_MARGIN}pt;
	@bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}
* { box-sizing: border-box; margin: 0; }
body {
	font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
	color: #000;
	overflow-wrap: anywhere;
	-webkit-text-size-adjust: none;
}
header { padding-bottom: 8pt; border-bottom: 1.5pt solid #000; }
h1 { font-size: 20pt; }
h2 { padding: 14pt 0 3pt; border-bottom: 0.75pt solid #000; font-size: 12pt; }
h3 { padding: 9pt 0 2pt; font-size: 10pt; }
h3 .muted { font-weight: normal; }
section { clear: both; }
.muted { color: ${PRINT_COLORS.mutedForeground}; }
.unbroken { break-inside: avoid; page-break-inside: avoid; }
.caption { padding-top: 4pt; }

.chart { float: left; width: 48%; padding-top: 10pt; }
.chart > svg { display: block; width: 100%; }
.legend { padding-top: 2pt; font-size: 8.5pt; text-align: center; }
.legend span { display: inline-block; padding: 1pt 4pt; }
.legend svg { width: 13pt; height: 13pt; vertical-align: middle; }
.findings { margin-left: 52%; }
.findings p { padding-top: 2pt; }

.row { display: flex; padding: 3pt 0; border-top: 0.5pt solid #bbb; }
.row > div { flex: none; padding-right: 8pt; }
.row > div:last-child { padding-right: 0; }
.row > .fluid { flex: 1; }
.row > .narrow { width: 15%; }
.row > .wide { width: 23%; }
.row > .amount { width: 19%; text-align: right; }
.row .muted { font-size: 8.5pt; }
.column-titles { padding-bottom: 2pt; border: 0; font-size: 8pt; }
.note {
	margin: 0 0 4pt 15%;
	padding-left: 6pt;
	border-left: 1.5pt solid #bbb;
	font-size: 9pt;
	white-space: pre-wrap;
}
`;
