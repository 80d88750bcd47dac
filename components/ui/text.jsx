import { mergeClasses } from '@/lib/classNames';
import { cva } from 'class-variance-authority';
import { PixelRatio, Text as NativeText } from 'react-native';

const getTextClasses = cva('font-inter text-foreground', {
	variants: {
		variant: {
			body: 'text-base',
			display: 'font-inter-semibold text-xl',
			header: 'font-inter-semibold text-lg',
			title: 'font-inter-semibold text-base',
			section: 'font-inter-semibold text-sm',
			label: 'font-inter-medium text-sm text-muted-foreground',
			secondary: 'text-sm text-muted-foreground',
			caption: 'text-xs text-muted-foreground',
			error: 'text-sm text-destructive',
		},
	},
	defaultVariants: { variant: 'body' },
});

// Larger system text needs more lines for the same words. A single line is a deliberate limit.
function scaleLineCount(lineCount) {
	return lineCount > 1 ? Math.ceil(lineCount * Math.max(1, PixelRatio.getFontScale())) : lineCount;
}

export function Text({ variant, className, numberOfLines, ...props }) {
	return (
		<NativeText
			className={mergeClasses(getTextClasses({ variant }), className)}
			numberOfLines={scaleLineCount(numberOfLines)}
			{...props}
		/>
	);
}
