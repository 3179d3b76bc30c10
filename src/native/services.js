import {createAudioPlayer} from './audio_player';
import {createAudioRecorder} from './audio_recorder';
import ContextMenu from './context_menu';
import {createDatabase} from './database';
import DateTimePicker from './date_time_picker';
import {createDocumentPicker} from './document_picker';
import EditorWebView from './editor_web_view';
import {createFileSystem} from './file_system';
import {createHaptics} from './haptics';
import {createHasher} from './hasher';
import {createImagePicker} from './image_picker';
import {createNotificationScheduler} from './notification_scheduler';
import PdfView from './pdf_view';
import {createPermissions} from './permissions';
import {createSettingsStorage} from './settings_storage';
import {createShareSheet} from './share_sheet';
import {createWakeLock} from './wake_lock';
import {createZipArchive} from './zip_archive';

export function createNativeServices() {
  const fileSystem = createFileSystem();
  return {
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(),
    database: createDatabase(),
    documentPicker: createDocumentPicker(fileSystem),
    fileSystem,
    haptics: createHaptics(),
    hasher: createHasher(fileSystem),
    imagePicker: createImagePicker(fileSystem),
    notificationScheduler: createNotificationScheduler(),
    permissions: createPermissions(),
    settingsStorage: createSettingsStorage(),
    shareSheet: createShareSheet(),
    wakeLock: createWakeLock(),
    zipArchive: createZipArchive(),
    ContextMenu,
    DateTimePicker,
    EditorWebView,
    PdfView,
  };
}
