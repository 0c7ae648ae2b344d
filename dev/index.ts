import '@expo/metro-runtime';
import { startPanel } from './panel/startPanel';
import { parsePreviewOptions } from './preview/previewOptions';
import { startApp } from './preview/startApp';

const options = parsePreviewOptions(location.search);
// A reload then resumes the saved phone instead of building the scenario again.
history.replaceState(null, '', options.view === 'app' ? '/?view=app' : '/');

void (options.view === 'app' ? startApp(options) : startPanel(options));
