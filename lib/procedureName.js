import { PROCEDURE_TYPE_LABELS } from '@/constants/treatments';

function getDefaultName(procedureType) {
	return procedureType === null || procedureType === 'other'
		? ''
		: PROCEDURE_TYPE_LABELS[procedureType];
}

/**
 * Returns the procedure name after a change of type. A name that the user typed is kept.
 * @param {string} currentName
 * @param {string | null} previousType
 * @param {string} nextType
 * @returns {string}
 */
export function getNameForProcedureType(currentName, previousType, nextType) {
	const isTypedByUser = currentName.trim() !== '' && currentName !== getDefaultName(previousType);
	return isTypedByUser ? currentName : getDefaultName(nextType);
}
