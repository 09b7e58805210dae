import {useEffect} from 'react';
import {Platform} from 'react-native';
import {APP_NAME} from '../../../config/app.config';
import {useDeferredFocus} from '../../hooks/useDeferredFocus';

/** Names the browser's tab while the screen has focus. A navigation option would render the navigator again. */
export function DocumentTitle({title}: {title: string}): null {
  const isFocused = useDeferredFocus();
  useEffect(() => {
    if (Platform.OS === 'web' && isFocused) {
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
    }
  }, [isFocused, title]);
  return null;
}
