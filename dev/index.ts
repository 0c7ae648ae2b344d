import '@expo/metro-runtime';
import { startOutputs } from './outputs/startOutputs';
import { startPanel } from './panel/startPanel';
import { parsePreviewOptions } from './preview/previewOptions';
import { startApp } from './preview/startApp';

const options = parsePreviewOptions(location.search);
// A reload then resumes the saved phone instead of building the scenario again.
history.replaceState(null, '', options.view === 'panel' ? '/' : `/?view=${options.view}`);

const startView = { panel: startPanel, app: startApp, outputs: startOutputs }[options.view];
void startView(options);
