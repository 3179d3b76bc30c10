import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import ControlPanel from './control_panel';

const MIN_FRAMED_WINDOW = {width: 760, height: 560};
const PHONE_SIZE = {width: 390, height: 844};
const PORTRAIT_INSETS = {top: 47, bottom: 30, left: 0, right: 0};
const LANDSCAPE_INSETS = {top: 0, bottom: 21, left: 47, right: 47};
const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};
const FRAME_MARGIN = 40;

/**
 * Fills a phone-sized window, and draws a phone and the control panel in a
 * large one. `?frame=fill` fills any window and adds the phone's system bars.
 */
export default function PreviewFrame({services, children}) {
  const windowSize = useWindowDimensions();
  const isFillForced =
    new URLSearchParams(location.search).get('frame') === 'fill';
  const isFramed =
    !isFillForced &&
    windowSize.width >= MIN_FRAMED_WINDOW.width &&
    windowSize.height >= MIN_FRAMED_WINDOW.height;
  const hasSystemBars = isFramed || isFillForced;
  const size = isFramed
    ? {
        width: PHONE_SIZE.width,
        height: Math.min(PHONE_SIZE.height, windowSize.height - FRAME_MARGIN),
      }
    : {width: windowSize.width, height: windowSize.height};
  const isLandscape = size.width > size.height;
  const phoneInsets = isLandscape ? LANDSCAPE_INSETS : PORTRAIT_INSETS;

  return (
    <div className={isFramed ? 'preview framed' : 'preview'}>
      <main className="device-screen" style={size}>
        <SafeAreaFrameContext value={{x: 0, y: 0, ...size}}>
          <SafeAreaInsetsContext
            value={hasSystemBars ? phoneInsets : NO_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        {hasSystemBars && (
          <div aria-hidden>
            {!isLandscape && <div className="status-bar">9:41</div>}
            <div className="home-indicator" />
          </div>
        )}
      </main>
      {isFramed && <ControlPanel services={services} />}
    </div>
  );
}
