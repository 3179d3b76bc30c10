import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../app_context';
import AutomaticStopBanner from '../../audio/automatic_stop_banner';
import {useIsCompactHeight} from '../../common/use_is_compact_height';
import ClipList from './clip_list';
import MicrophoneDenied from './microphone_denied';
import NoRecordings from './no_recordings';
import RecorderPanel from './recorder_panel';

/** Hides the recording bar while this page shows the same controls. */
function useReportVisiblePage(pageId, hasControls) {
  const {recorder} = useStore();
  const isVisible = useIsFocused() && hasControls;
  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    recorder.setVisiblePageId(pageId);
    return () => recorder.setVisiblePageId(null);
  }, [isVisible, pageId, recorder]);
}

/** A voice page. With `isReadOnly`, its clips play but nothing is recorded or deleted. */
function VoiceBody({page, isCurrent, isReadOnly}) {
  const {recorder} = useStore();
  const isCompactHeight = useIsCompactHeight();
  useReportVisiblePage(page.id, isCurrent && !isReadOnly);

  const isEmpty = page.voice.clips.length === 0;
  const isDenied = !isReadOnly && recorder.isMicrophoneDenied;

  function renderBanner() {
    const {automaticStop} = recorder;
    if (isDenied) {
      return <MicrophoneDenied pageId={page.id} isCompact />;
    }
    if (!isReadOnly && automaticStop?.pageId === page.id) {
      return <AutomaticStopBanner automaticStop={automaticStop} />;
    }
    return null;
  }

  function renderContent() {
    if (isEmpty && !isDenied) {
      return (
        <NoRecordings
          isRecording={recorder.clip?.pageId === page.id}
          isReadOnly={isReadOnly}
        />
      );
    }
    if (isEmpty && !isCompactHeight) {
      return <MicrophoneDenied pageId={page.id} />;
    }
    return (
      <ClipList
        page={page}
        banner={renderBanner()}
        isCurrent={isCurrent}
        isReadOnly={isReadOnly}
      />
    );
  }

  return (
    <View style={[styles.body, isCompactHeight && styles.compactBody]}>
      {renderContent()}
      {!isReadOnly && !isDenied && (
        <RecorderPanel
          pageId={page.id}
          isCurrent={isCurrent}
          style={isCompactHeight && styles.sidePanel}
        />
      )}
    </View>
  );
}

export default observer(VoiceBody);

const styles = StyleSheet.create({
  body: {flex: 1},
  compactBody: {flexDirection: 'row'},
  sidePanel: {maxWidth: '56%', paddingVertical: 0},
});
