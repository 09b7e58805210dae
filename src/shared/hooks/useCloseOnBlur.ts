import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

/** Closes an overlay when its screen loses focus, as after the browser's Back or Forward. */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
}
