import { createMarkup } from '@/lib/summary/markup';

describe('createMarkup', () => {
	it('escapes an interpolated string', () => {
		expect(createMarkup`<p>${`O'Brien; 50% <b> & "x"`}</p>`.source).toBe(
			'<p>O&#39;Brien; 50% &lt;b&gt; &amp; &quot;x&quot;</p>',
		);
	});

	it('does not escape nested markup again', () => {
		expect(createMarkup`<p>${createMarkup`<b>${'&'}</b>`}</p>`.source).toBe('<p><b>&amp;</b></p>');
	});

	it('escapes the strings of an array', () => {
		expect(createMarkup`${['<', ['>']]}`.source).toBe('&lt;&gt;');
	});

	it('omits absent values but keeps zero', () => {
		expect(createMarkup`${null}${undefined}${false}${0}`.source).toBe('0');
	});
});
