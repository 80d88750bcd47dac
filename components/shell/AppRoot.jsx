import '@/global.css';

import { ServicesContext } from '@/context/ServicesContext';
import { ExpoRoot } from 'expo-router';

const routeContext = require.context('../../app', true, /\.jsx$/);

export default function AppRoot({ services }) {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={routeContext} />
		</ServicesContext>
	);
}
