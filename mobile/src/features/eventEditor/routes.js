import { EventEditorScreen } from './screens/EventEditorScreen';
import { RepeatEventScreen } from './screens/RepeatEventScreen';

const options = { animation: 'slide_from_bottom' };

export const eventEditorRoutes = [
  { name: 'EventEditor', component: EventEditorScreen, options },
  { name: 'RepeatEvent', component: RepeatEventScreen, options },
];
