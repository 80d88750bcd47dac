import FormScreen from '@/components/forms/FormScreen';
import RecordLoader from '@/components/forms/RecordLoader';
import TextField from '@/components/forms/TextField';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useChartTooth, useSaveToothNote } from '@/hooks/useTeeth';
import { parseToothNumber } from '@/lib/routes';
import { formatToothTitle } from '@/lib/toothNotation';
import { toothNoteSchema } from '@/schemas/tooth';

function ToothNoteForm({ tooth }) {
	const notation = useToothNotation();
	const form = useDraftForm(toothNoteSchema, { note: tooth.note ?? '' });
	const { mutateAsync: saveNote } = useSaveToothNote();

	return (
		<FormScreen
			title="Note"
			form={form}
			onSave={({ note }) => saveNote({ toothNumber: tooth.number, note })}
		>
			<TextField
				name="note"
				label={`Note on ${formatToothTitle(tooth.number, notation)}`}
				placeholder="For example, sensitive to cold"
				multiline
				autoFocus
				className="min-h-40"
			/>
		</FormScreen>
	);
}

export default function ToothNoteDetail({ id }) {
	const query = useChartTooth(parseToothNumber(id));

	return (
		<RecordLoader title="Tooth" query={query}>
			{(tooth) => <ToothNoteForm tooth={tooth} />}
		</RecordLoader>
	);
}
