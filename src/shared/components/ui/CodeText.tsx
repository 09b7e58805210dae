import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {createClassStyle} from '../../utils/style.utils';
import {AppText} from './AppText';

const HEAD_ELLIPSIS_STYLE = createClassStyle('head-ellipsis');

/** A plant code on one line. Codes differ in their last characters, so a long one loses its start. */
export function CodeText({code}: {code: string}): ReactNode {
  return (
    <AppText
      variant="itemTitle"
      numberOfLines={1}
      ellipsizeMode="head"
      style={Platform.OS === 'web' && HEAD_ELLIPSIS_STYLE}>
      {Platform.OS === 'web' ? <bdi>{code}</bdi> : code}
    </AppText>
  );
}
