import type {ReactNode} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {AppText} from './AppText';

/** A plant code on one line. Codes differ in their last characters, so a long one loses its start. */
export function CodeText({code}: {code: string}): ReactNode {
  return (
    <AppText
      variant="itemTitle"
      numberOfLines={1}
      ellipsizeMode="head"
      style={Platform.OS === 'web' && styles.headEllipsis}>
      {Platform.OS === 'web' ? <bdi>{code}</bdi> : code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  headEllipsis: {writingDirection: 'rtl', textAlign: 'left'},
});
