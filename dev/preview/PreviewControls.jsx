import { getOutcomes, OUTCOME_CONTROLS } from '@/dev/preview/fakeOutcomes';
import { SAMPLE_NAMES } from '@/dev/sampleData';
import { useEffect, useState } from 'react';

const PANEL_STYLE = {
	position: 'fixed',
	top: 12,
	right: 12,
	zIndex: 1000,
	display: 'grid',
	gap: 8,
	width: 280,
	padding: 14,
	borderRadius: 10,
	background: '#FFFFFF',
	color: '#0A0A0A',
	font: '13px system-ui, sans-serif',
	boxShadow: '0 4px 24px rgb(0 0 0 / 0.4)',
	pointerEvents: 'auto',
};
const ROW_STYLE = { display: 'flex', flexWrap: 'wrap', gap: 6, justifyContent: 'space-between' };
const CONTROL_STYLE = { padding: '3px 8px', borderRadius: 6, background: '#E0E0E5' };

const IS_OPEN_AT_LAUNCH = new URLSearchParams(window.location.search).has('controls');

function ControlButton({ label, onClick }) {
	return (
		<button type="button" style={CONTROL_STYLE} onClick={onClick}>
			{label}
		</button>
	);
}

/** Opens with Alt+C, or with `?controls` in the address. */
export default function PreviewControls({ preview }) {
	const [isOpen, setIsOpen] = useState(IS_OPEN_AT_LAUNCH);

	useEffect(() => {
		function handleKeyDown(event) {
			if (event.altKey && event.code === 'KeyC') setIsOpen((wasOpen) => !wasOpen);
		}
		// In the capture phase, because a focused text input stops the event.
		window.addEventListener('keydown', handleKeyDown, true);
		return () => window.removeEventListener('keydown', handleKeyDown, true);
	}, []);

	function restartAfter(change) {
		change.then(() => window.location.assign('/'));
	}

	if (!isOpen) return null;
	return (
		<aside aria-label="Preview controls" style={PANEL_STYLE}>
			<div style={ROW_STYLE}>
				<strong>Preview controls</strong>
				<ControlButton label="Hide" onClick={() => setIsOpen(false)} />
			</div>
			<ControlButton label="Reset" onClick={() => restartAfter(preview.reset())} />
			Replace the records with sample data:
			<div style={ROW_STYLE}>
				{SAMPLE_NAMES.map((name) => (
					<ControlButton
						key={name}
						label={name}
						onClick={() => restartAfter(preview.loadSample(name))}
					/>
				))}
			</div>
			{Object.entries(OUTCOME_CONTROLS).map(([name, { options }]) => (
				<label key={name} style={ROW_STYLE}>
					{name}
					<select
						aria-label={name}
						style={CONTROL_STYLE}
						defaultValue={getOutcomes()[name]}
						onChange={(event) => preview.setOutcome(name, event.target.value)}
					>
						{options.map((option) => (
							<option key={option}>{option}</option>
						))}
					</select>
				</label>
			))}
			<ControlButton
				label="Fail the next write"
				onClick={preview.services.database.failNextWrite}
			/>
			<ControlButton
				label="Spend 61 s in the background"
				onClick={() => preview.simulateBackground(61)}
			/>
		</aside>
	);
}
