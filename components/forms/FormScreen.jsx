import FormFrame from '@/components/forms/FormFrame';
import SaveButton from '@/components/forms/SaveButton';
import { Notice } from '@/components/ui/notice';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { useDetailHost } from '@/context/DetailHostContext';
import { FormScreenContext } from '@/context/FormScreenContext';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const CARET_CLEARANCE = 48;

/**
 * Lays out, validates and saves a form from useDraftForm. `onSave` takes the schema's output and
 * resolves to the record's id; if it rejects, the draft stays and the failure is shown.
 */
export default function FormScreen({ title, form, onSave, children }) {
	const { finishEditing, setIsDirty } = useDetailHost();
	const { isDirty, isSubmitting } = useFormState({ control: form.control });
	const { scrollViewRef, contentViewRef, registerFieldView, scrollToFirstError } = useErrorScroll();
	const [isFieldBusy, setIsFieldBusy] = useState(false);
	const [hasSaveFailed, setHasSaveFailed] = useState(false);
	// A ref, because a second press can arrive before the busy state renders. It stays set after a
	// successful save, while the form slides away.
	const isSaveStartedRef = useRef(false);

	useEffect(() => {
		setIsDirty(isDirty || isFieldBusy);
		return () => setIsDirty(false);
	}, [isDirty, isFieldBusy, setIsDirty]);

	function saveValues(values) {
		if (isSaveStartedRef.current) return;
		isSaveStartedRef.current = true;
		setHasSaveFailed(false);
		return onSave(values).then(finishEditing, () => {
			isSaveStartedRef.current = false;
			setHasSaveFailed(true);
		});
	}

	function showErrors(errors) {
		AccessibilityInfo.announceForAccessibility(`Not saved. ${Object.values(errors)[0].message}`);
		scrollToFirstError(errors);
	}

	function submitForm() {
		Keyboard.dismiss();
		form.handleSubmit(saveValues, showErrors)();
	}

	return (
		<FormFrame
			title={title}
			trailing={<SaveButton isBusy={isSubmitting || isFieldBusy} onPress={submitForm} />}
		>
			{hasSaveFailed && (
				<View className="w-full max-w-readable self-center px-5 pb-2">
					<Notice tone="destructive" message={SAVE_FAILED_MESSAGE} />
				</View>
			)}
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				bottomOffset={CARET_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="interactive"
			>
				<View
					ref={contentViewRef}
					collapsable={false}
					className="w-full max-w-readable gap-4 self-center px-5 pb-8 pt-1"
				>
					<FormProvider {...form}>
						<FormScreenContext value={{ registerFieldView, setIsFieldBusy }}>
							{children}
						</FormScreenContext>
					</FormProvider>
				</View>
			</KeyboardAwareScrollView>
		</FormFrame>
	);
}
