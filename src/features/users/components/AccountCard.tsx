import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  Row,
  Stack,
  StatusChip,
  type ButtonProps,
  type StatusChipProps,
} from '../../../shared/components';
import type {Role} from '@frondlet/core/documents';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {RoleTag} from './RoleTag';

interface AccountCardProps {
  leading: ReactNode;
  title: string;
  role: Role;
  status?: StatusChipProps;
  /** One line of metadata each. */
  details: string[];
  buttons: ButtonProps[];
  children?: ReactNode;
}

/** The layout that users and invitations share. */
export function AccountCard({
  leading,
  title,
  role,
  status,
  details,
  buttons,
  children,
}: AccountCardProps): ReactNode {
  const isDesktop = useIsDesktop();
  const buttonRow = buttons.length > 0 && (
    <Row isWrapping>
      {buttons.map((button, index) => (
        <Button
          key={buttons.length - index}
          size="compact"
          style={isDesktop ? styles.desktopButton : styles.phoneButton}
          {...button}
        />
      ))}
    </Row>
  );
  return (
    <View role="group" aria-label={title}>
      <Card>
        <Row gap="md" align={isDesktop ? 'center' : 'flex-start'}>
          {leading}
          <Stack gap="xs" isFlexible>
            <Row isWrapping>
              <AppText variant="itemTitle" style={styles.title}>
                {title}
              </AppText>
              <RoleTag role={role} />
              {status && <StatusChip {...status} />}
            </Row>
            {details.map(detail => (
              <AppText key={detail} variant="metadata">
                {detail}
              </AppText>
            ))}
          </Stack>
          {isDesktop && buttonRow}
        </Row>
        {children}
        {!isDesktop && buttonRow}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {maxWidth: '100%'},
  desktopButton: {minWidth: 120},
  phoneButton: {flexGrow: 1, flexBasis: 120},
});
