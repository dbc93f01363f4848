import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {FakePlatform} from './fakes/fakePlatform';
import {AccountControls} from './preview/AccountControls';
import {DeviceControls} from './preview/DeviceControls';
import {LocationControls} from './preview/LocationControls';
import {NotificationControls} from './preview/NotificationControls';
import './preview/preview.css';
import {createPreviewPlatform} from './preview/previewPlatform';
import {PushControls} from './preview/PushControls';

declare global {
  interface Window {
    /** End-to-end tests control the fakes through this. */
    fakePlatform: FakePlatform;
  }
}

const MIN_PANEL_WINDOW_WIDTH = 800;

async function startPreview(): Promise<void> {
  const platform = await createPreviewPlatform();
  window.fakePlatform = platform;
  createRoot(document.body.appendChild(document.createElement('main'))).render(
    <>
      <div id="phone">
        <App platform={platform} />
      </div>
      {window.innerWidth >= MIN_PANEL_WINDOW_WIDTH && (
        <aside>
          <h1>Loftline browser preview</h1>
          <AccountControls apiUrl={platform.apiUrl} />
          <DeviceControls platform={platform} />
          <LocationControls platform={platform} />
          <PushControls platform={platform} />
          <NotificationControls platform={platform} />
        </aside>
      )}
    </>,
  );
}

void startPreview();
