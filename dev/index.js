import './browser_setup';
import './sideways_swipes';
import {createRoot} from 'react-dom/client';
import {listCategories} from '../src/database/category_repository';
import {getDatabase} from '../src/database/database';
import App from '../src/screens/App';
import {getRootStore} from '../src/stores/RootStore';
import {seedLibrary} from '../test/fixtures/library_seeding';
import PreviewFrame from './frame/preview_frame';
import {describeSampleLibrary} from './sample/sample_library';
import {createBrowserServices} from './stand_ins/services';
import {acquireTabLock} from './tab_lock';

async function seedEmptyLibrary(services, getDescription) {
  const database = getDatabase(services);
  await database.open();
  if ((await listCategories(database)).length === 0) {
    await seedLibrary(services, await getDescription());
  }
}

/** Removes the parameter, so that a reload does not fill a library emptied by hand. */
function takeLibraryParameter() {
  const url = new URL(location.href);
  const libraryName = url.searchParams.get('library');
  url.searchParams.delete('library');
  history.replaceState(null, '', url);
  return libraryName;
}

// End-to-end tests define `window.getTestLibrary` and open `/?library=test`.
const LIBRARY_SOURCES = {
  sample: describeSampleLibrary,
  test: () => window.getTestLibrary(),
};

async function startPreview() {
  const root = createRoot(document.getElementById('root'));
  await acquireTabLock(() =>
    root.render(
      <p>
        The preview is open in another tab. Close that tab to continue here.
      </p>,
    ),
  );

  const services = createBrowserServices();
  const getDescription = LIBRARY_SOURCES[takeLibraryParameter()];
  if (getDescription) {
    await seedEmptyLibrary(services, getDescription);
  }

  // Tests and the browser console control the stand-ins and read committed rows through these.
  window.previewServices = services;
  window.previewDatabase = getDatabase(services);
  getRootStore(services).reminders.subscribeToNotifications();
  root.render(
    <PreviewFrame services={services}>
      <App services={services} />
    </PreviewFrame>,
  );
}

startPreview();
