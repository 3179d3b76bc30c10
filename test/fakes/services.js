import {createFakeAudioPlayer} from './audio_player';
import {createFakeAudioRecorder} from './audio_recorder';
import FakeContextMenu from './context_menu';
import {createFakeDatabase} from './database';
import FakeDateTimePicker from './date_time_picker';
import {createFakeDocumentPicker} from './document_picker';
import FakeEditorWebView from './editor_web_view';
import {createFakeFileSystem} from './file_system';
import {createFakeHaptics} from './haptics';
import {createFakeHasher} from './hasher';
import {createFakeImagePicker} from './image_picker';
import {createFakeNotificationScheduler} from './notification_scheduler';
import FakePdfView from './pdf_view';
import {createFakePermissions} from './permissions';
import {createFakeSettingsStorage} from './settings_storage';
import {createFakeShareSheet} from './share_sheet';
import {createFakeWakeLock} from './wake_lock';
import {createFakeZipArchive} from './zip_archive';

/**
 * `device` holds what survives a relaunch. Each fake keeps its persistent state
 * in one property of it, and creates that property on first use.
 */
export function createFakeServices(device = {}) {
  const fileSystem = createFakeFileSystem(device);
  return {
    audioPlayer: createFakeAudioPlayer(fileSystem),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    database: createFakeDatabase(device),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    hasher: createFakeHasher(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    notificationScheduler: createFakeNotificationScheduler(device),
    permissions: createFakePermissions(device),
    settingsStorage: createFakeSettingsStorage(device),
    shareSheet: createFakeShareSheet(fileSystem),
    wakeLock: createFakeWakeLock(),
    zipArchive: createFakeZipArchive(fileSystem),
    ContextMenu: FakeContextMenu,
    DateTimePicker: FakeDateTimePicker,
    EditorWebView: FakeEditorWebView,
    PdfView: FakePdfView,
  };
}
