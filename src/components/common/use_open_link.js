import {useCallback} from 'react';
import {Linking} from 'react-native';
import {AppError} from '../../utils/app_error';
import {hasWebScheme} from '../../utils/note_format';
import {useStore} from '../app_context';

/** Returns `openLink(url)`, which hands an http(s) address to the system browser. */
export function useOpenLink() {
  const {notices} = useStore();
  return useCallback(
    async url => {
      if (!hasWebScheme(url)) {
        notices.showError(
          new AppError(
            'LINK_SCHEME_REFUSED',
            'url does not start with http:// or https://',
          ),
        );
        return;
      }
      try {
        // Android matches an intent's scheme case-sensitively.
        await Linking.openURL(
          url.replace(/^https?/i, scheme => scheme.toLowerCase()),
        );
      } catch (error) {
        notices.showError(new AppError('LINK_OPEN_FAILED', error.message));
      }
    },
    [notices],
  );
}
