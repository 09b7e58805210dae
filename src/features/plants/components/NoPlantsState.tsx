import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  type EmptyStateProps,
} from '../../../shared/components';
import {usePermission} from '../../../shared/hooks/data';
import {spacing} from '../../../theme';

/** Offers adding a plant, and to admins the import. */
export function NoPlantsState(
  props: Omit<EmptyStateProps, 'action'>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <View>
      <EmptyState
        {...props}
        action={{
          label: t('plants.add'),
          icon: 'plus',
          link: {name: 'PlantCreate'},
        }}
      />
      {usePermission('data.import') && (
        <Button
          variant="text"
          size="compact"
          label={t('plants.list.import')}
          link={{name: 'Import', params: {collection: 'plants'}}}
          style={styles.importButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  importButton: {alignSelf: 'center', marginTop: -spacing.xxxl},
});
