import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {Button, type ButtonProps} from '../ui/Button';
import {Row} from './Flex';

interface ButtonBarProps {
  /** The last button is the primary one. Falsy entries are skipped. */
  buttons: (ButtonProps | false | undefined)[];
}

/** Footer buttons: they fill the width on a phone and align right on desktop. */
export function ButtonBar({buttons}: ButtonBarProps): ReactNode {
  const isDesktop = useIsDesktop();
  return (
    <Row justify="flex-end" align="stretch" isWrapping>
      {buttons.map(
        (button, index) =>
          button && (
            <Button
              key={index}
              variant={index === buttons.length - 1 ? 'primary' : 'secondary'}
              style={isDesktop ? styles.desktopButton : styles.phoneButton}
              {...button}
            />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  phoneButton: {flexGrow: 1},
  desktopButton: {minWidth: 132},
});
