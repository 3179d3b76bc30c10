import {useRoute} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStableCallback} from '../common/use_stable_callback';

const ShowSheetContext = createContext(null);

/**
 * Returns `showSheet(SheetComponent, props)`. It resolves with the sheet's
 * result once the sheet has closed, so a system picker can open right after it.
 */
export function useShowSheet() {
  return useContext(ShowSheetContext);
}

/** Presents one choice or confirmation sheet at a time above `children`. */
export default function SheetHost({children}) {
  const {params} = useRoute();
  const [sheet, setSheet] = useState(null);

  const showSheet = useCallback((Component, props) => {
    Keyboard.dismiss();
    return new Promise(resolve => setSheet({Component, props, resolve}));
  }, []);

  const handleClose = useStableCallback(result => {
    setSheet(null);
    sheet?.resolve(result);
  });

  // A notification can replace the reader's book while a sheet refers to the previous one.
  useEffect(() => {
    handleClose();
  }, [handleClose, params]);

  return (
    <ShowSheetContext value={showSheet}>
      <View collapsable={false} style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={sheet !== null}
          style={styles.fill}>
          {children}
        </View>
        {sheet && <sheet.Component {...sheet.props} onClose={handleClose} />}
      </View>
    </ShowSheetContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
