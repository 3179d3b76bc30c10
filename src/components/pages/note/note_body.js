import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {NOTE_TYPOGRAPHY} from '../../../theme/typography';
import AppText from '../../common/app_text';
import {useStableCallback} from '../../common/use_stable_callback';
import NoteHtmlProvider, {getParagraphFont} from './note_html_provider';
import NoteParagraph from './note_paragraph';
import {useNoteParagraphs} from './use_note_paragraphs';
import {useScrollAnchor} from './use_scroll_anchor';
import {useSingleTap} from '../../common/use_single_tap';
import {useTextScale} from '../../common/use_text_scale';

const EMPTY_NOTE_HTML = '<p></p>';

// FlashList compensates for a corrected height estimate only when items have keys.
function getParagraphKey(paragraph, index) {
  return String(index);
}

function measureOrigin(view) {
  return new Promise(resolve => {
    view.measure((x, y, width, height, pageX, pageY) =>
      resolve({pageX, pageY}),
    );
  });
}

/** The reading view of a note. A single tap opens the editor at the tapped position. */
function NoteBody({page, bookColor, highlightMask, isReadOnly, onEditNote}) {
  const {note} = page;
  const {displayedHtml, scrollAnchor} = note;
  // A tap that misses a hidden passage must not open the editor, which shows them all.
  const isEditable = !isReadOnly && !highlightMask.isEnabled;
  const textScale = useTextScale(page.zoom);
  const singleTap = useSingleTap();
  const bodyRef = useRef(null);
  const listRef = useRef(null);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const {paragraphs, loadMoreParagraphs} = useNoteParagraphs(
    displayedHtml === EMPTY_NOTE_HTML ? '' : displayedHtml,
    scrollAnchor?.paragraphIndex,
  );
  const {matchIndex, handleListLoad} = useScrollAnchor({
    note,
    listRef,
    paragraphs,
    textScale,
  });

  const handleParagraphPress = useStableCallback(
    (paragraphIndex, paragraphView, {pageX, pageY}) => {
      singleTap.handlePress(async () => {
        const paragraphTop =
          paragraphView.getBoundingClientRect().top -
          bodyRef.current.getBoundingClientRect().top;
        const body = await measureOrigin(bodyRef.current);
        onEditNote(page, {
          paragraphIndex,
          paragraphTop,
          x: pageX - body.pageX,
          y: pageY - body.pageY,
        });
      });
    },
  );

  function renderParagraph({item, index}) {
    return (
      <NoteParagraph
        paragraph={item}
        index={index}
        textScale={textScale}
        bookColor={bookColor}
        onPressIn={singleTap.handlePressIn}
        isMatch={index === matchIndex}
        onPress={isEditable ? handleParagraphPress : undefined}
      />
    );
  }

  // Fills the page below the text, so that a tap anywhere on it starts editing.
  const footer = (
    <Pressable
      role="button"
      aria-label="Edit note"
      aria-hidden={!isEditable && paragraphs.length > 0}
      disabled={!isEditable}
      onPressIn={singleTap.handlePressIn}
      onPress={() => singleTap.handlePress(() => onEditNote(page))}
      style={[
        styles.footer,
        {minHeight: Math.max(bodyHeight - textHeight, MIN_TOUCH_SIZE)},
      ]}>
      {paragraphs.length === 0 && (
        <AppText
          color="textSecondary"
          allowFontScaling={false}
          style={getParagraphFont('p', textScale)}>
          {isEditable ? 'Tap to start writing' : 'This page is blank.'}
        </AppText>
      )}
    </Pressable>
  );

  return (
    <View
      ref={bodyRef}
      role="group"
      aria-label="Note text"
      collapsable={false}
      onLayout={({nativeEvent}) => setBodyHeight(nativeEvent.layout.height)}
      style={styles.body}>
      <NoteHtmlProvider
        pageId={page.id}
        highlightMask={highlightMask}
        textScale={textScale}>
        <FlashList
          ref={listRef}
          data={paragraphs}
          keyExtractor={getParagraphKey}
          renderItem={renderParagraph}
          ListFooterComponent={footer}
          keyboardShouldPersistTaps="always"
          onLoad={handleListLoad}
          onContentSizeChange={() =>
            setTextHeight(
              Math.ceil(listRef.current.getChildContainerDimensions().height),
            )
          }
          onEndReached={loadMoreParagraphs}
          onEndReachedThreshold={3}
        />
      </NoteHtmlProvider>
    </View>
  );
}

export default observer(NoteBody);

const styles = StyleSheet.create({
  body: {flex: 1},
  footer: {
    paddingTop: NOTE_TYPOGRAPHY.padding.top,
    paddingHorizontal: NOTE_TYPOGRAPHY.padding.horizontal,
  },
});
