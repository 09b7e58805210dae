import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PickedFile} from '../../../services/device/device.types';
import {AppText, Button, IconTile, Stack} from '../../../shared/components';
import {useIsOnline} from '../../../shared/hooks/data';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {colors, radii, spacing} from '../../../theme';
import {LIMIT_TEXT_VALUES} from '../imports.utils';

interface FileDropZoneProps {
  isLoading: boolean;
  /** Receives no file when the button is pressed. */
  onOpenFile: (file?: PickedFile) => void;
}

export function FileDropZone({
  isLoading,
  onOpenFile,
}: FileDropZoneProps): ReactNode {
  const {t} = useTranslation();
  const {DropTarget} = useDeviceServices().files;
  const isOnline = useIsOnline();
  const isDesktop = useIsDesktop();
  const [isDraggingOver, setIsDraggingOver] = useState(false);
  const zone = (
    <Stack
      style={[
        styles.zone,
        isDesktop && styles.desktop,
        isDraggingOver && styles.active,
      ]}>
      <IconTile icon="file-table-outline" size={52} />
      {DropTarget && isDesktop && (
        <AppText variant="title" align="center">
          {t('imports.file.drop')}
        </AppText>
      )}
      <Button
        label={t('imports.file.choose')}
        isLoading={isLoading}
        isDisabled={!isOnline}
        onPress={onOpenFile}
      />
      <AppText variant="hint" color={colors.textOnTint} align="center">
        {t('imports.file.limits', LIMIT_TEXT_VALUES)}
      </AppText>
    </Stack>
  );
  return DropTarget ? (
    <DropTarget onDropFile={onOpenFile} onDragStateChange={setIsDraggingOver}>
      {zone}
    </DropTarget>
  ) : (
    zone
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.tile,
  },
  desktop: {paddingVertical: spacing.xxxl},
  active: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
});
