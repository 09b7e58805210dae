import {useMemo, type ReactNode} from 'react';
import {PickerField, type PickerFieldProps} from '../../../shared/components';
import {useCollection} from '../../../shared/hooks/data';
import {sortByName} from '../../../shared/utils/textIndex.utils';

export function UserPickerField(
  pickerProps: Omit<PickerFieldProps, 'options'>,
): ReactNode {
  const users = useCollection('users');
  const options = useMemo(
    () =>
      sortByName(users, user => user.displayName).map(user => ({
        value: user.id,
        label: user.displayName,
      })),
    [users],
  );
  return <PickerField options={options} {...pickerProps} />;
}
