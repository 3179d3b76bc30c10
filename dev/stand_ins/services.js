import {createFakePermissions} from '../../test/fakes/permissions';
import {createFakeWakeLock} from '../../test/fakes/wake_lock';
import {createBrowserAudioPlayer} from './audio_player';
import {createBrowserAudioRecorder} from './audio_recorder';
import BrowserContextMenu from './context_menu';
import {createBrowserDatabase} from './database';
import BrowserDateTimePicker from './date_time_picker';
import {createBrowserDocumentPicker} from './document_picker';
import BrowserEditorWebView from './editor_web_view';
import {createBrowserFileSystem} from './file_system';
import {createBrowserHaptics} from './haptics';
import {createBrowserHasher} from './hasher';
import {createBrowserImagePicker} from './image_picker';
import {createBrowserNotificationScheduler} from './notification_scheduler';
import BrowserPdfView from './pdf_view';
import {createBrowserSettingsStorage} from './settings_storage';
import {createBrowserShareSheet} from './share_sheet';
import {createBrowserZipArchive} from './zip_archive';

export function createBrowserServices() {
  const fileSystem = createBrowserFileSystem();
  return {
    audioPlayer: createBrowserAudioPlayer(fileSystem),
    audioRecorder: createBrowserAudioRecorder(fileSystem),
    database: createBrowserDatabase(),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSystem,
    haptics: createBrowserHaptics(),
    hasher: createBrowserHasher(fileSystem),
    imagePicker: createBrowserImagePicker(fileSystem),
    notificationScheduler: createBrowserNotificationScheduler(),
    permissions: createFakePermissions(),
    settingsStorage: createBrowserSettingsStorage(),
    shareSheet: createBrowserShareSheet(fileSystem),
    wakeLock: createFakeWakeLock(),
    zipArchive: createBrowserZipArchive(fileSystem),
    ContextMenu: BrowserContextMenu,
    DateTimePicker: BrowserDateTimePicker,
    EditorWebView: BrowserEditorWebView,
    PdfView: BrowserPdfView,
  };
}
