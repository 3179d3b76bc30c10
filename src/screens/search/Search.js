import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Screen from '../../components/common/screen';
import {useStableCallback} from '../../components/common/use_stable_callback';
import KeyboardSpacer from '../../components/keyboard/keyboard_spacer';
import {openReader} from '../../components/reader/open_reader';
import SearchBar from '../../components/search/search_bar';
import SearchContent from '../../components/search/search_content';

/** Route parameters: `{bookId?}`. With `bookId`, only that book is searched. */
export default function SearchScreen({navigation, route: {params}}) {
  const {search} = useStore();
  const [session] = useState(() => search.createSession(params.bookId));

  // Pages can be edited, moved or deleted in the reader above this screen.
  useFocusEffect(
    useCallback(() => {
      session.refreshResults();
    }, [session]),
  );

  const openResult = useStableCallback(({bookId, pageId}) => {
    Keyboard.dismiss();
    openReader(navigation, {bookId, pageId});
    if (pageId !== undefined) {
      search.scrollToMatch(pageId, session.results.query);
    }
  });

  return (
    <Screen>
      <SearchBar session={session} onCancel={() => navigation.goBack()} />
      <View style={styles.content}>
        <SearchContent session={session} onOpenResult={openResult} />
      </View>
      <KeyboardSpacer />
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
