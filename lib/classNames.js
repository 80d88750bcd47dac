import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/**
 * Joins conditional class names; of two conflicting Tailwind classes, the later wins.
 * @param {...import('clsx').ClassValue} classNames
 * @returns {string}
 */
export function mergeClasses(...classNames) {
	return twMerge(clsx(classNames));
}
