import { mergeClasses } from '@/lib/classNames';
import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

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

export function Text({ variant, className, ...props }) {
	return <NativeText className={mergeClasses(getTextClasses({ variant }), className)} {...props} />;
}
