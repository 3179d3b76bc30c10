import {SHEET_ROUTE_OPTIONS} from '../stacks/route_options';
import FileTitleEditorScreen from './FileTitleEditor';
import ImageViewerScreen from './ImageViewer';
import LinkEditorScreen from './LinkEditor';
import PdfViewerScreen from './PdfViewer';

// Only a swipe from the edge goes back on iOS, so that any other can pan the file.
const VIEWER_ROUTE_OPTIONS = {fullScreenGestureEnabled: false};

export const ATTACHMENT_ROUTES = [
  {
    name: 'LinkEditor',
    getComponent: () => LinkEditorScreen,
    options: SHEET_ROUTE_OPTIONS,
  },
  {
    name: 'FileTitleEditor',
    getComponent: () => FileTitleEditorScreen,
    options: SHEET_ROUTE_OPTIONS,
  },
  {
    name: 'ImageViewer',
    getComponent: () => ImageViewerScreen,
    options: VIEWER_ROUTE_OPTIONS,
  },
  {
    name: 'PdfViewer',
    getComponent: () => PdfViewerScreen,
    options: VIEWER_ROUTE_OPTIONS,
  },
];
