import {useIsFocused} from '@react-navigation/native';
import Snackbar from '../../components/common/snackbar';
import SheetHost from '../../components/sheets/sheet_host';

/** Every route has its own overlays, because iOS presents a modal route above the root view. */
export default function RouteLayout({children}) {
  const isFocused = useIsFocused();
  return (
    <>
      <SheetHost>{children}</SheetHost>
      {isFocused && <Snackbar />}
    </>
  );
}
