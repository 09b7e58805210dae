import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';
import {useDiscardConfirmation} from '../../hooks/useDiscardGuard';
import {ModalPanel} from '../overlays/ModalPanel';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Touchable} from '../ui/Touchable';
import {controlStyles} from './control.styles';
import {Field, type FieldProps} from './Field';
import {OptionPicker, type PickerOption} from './OptionPicker';

export interface InlineFormProps {
  searchText: string;
  onCreated: (value: string) => void;
  onCancel: () => void;
  /** Reports whether closing the panel would lose input. */
  onDirtyChange: (isDirty: boolean) => void;
}

export interface PickerFieldProps extends FieldProps {
  options: readonly PickerOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  placeholder?: string;
  isClearable?: boolean;
  /** Offers a button that replaces the option list with a form for a new option. */
  inlineCreation?: {
    getLabel: (searchText: string) => string;
    renderForm: (props: InlineFormProps) => ReactNode;
  };
}

type PanelState =
  {view: 'closed' | 'options'} | {view: 'form'; searchText: string};

/** A choice from a long list, made in a searchable panel. */
export function PickerField({
  options,
  value,
  onChange,
  placeholder,
  isClearable,
  inlineCreation,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const {t} = useTranslation();
  const [panel, setPanel] = useState<PanelState>({view: 'closed'});
  const [isFormDirty, setIsFormDirty] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const {label, error} = fieldProps;
  const selectedLabel =
    value && options.find(option => option.value === value)?.label;
  const displayText = selectedLabel || placeholder || t('common.choose');

  async function changeView(view: 'closed' | 'options'): Promise<void> {
    if (panel.view !== 'form' || !isFormDirty || (await confirmDiscard())) {
      setPanel({view});
    }
  }

  function selectOption(selectedValue: string): void {
    setPanel({view: 'closed'});
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <View
        style={[controlStyles.box, Boolean(error) && controlStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${displayText}`}
          onPress={() => setPanel({view: 'options'})}
          style={styles.trigger}>
          <AppText
            color={selectedLabel ? colors.text : colors.textSecondary}
            numberOfLines={1}
            style={styles.text}>
            {displayText}
          </AppText>
          <Icon name="chevron-down" />
        </Touchable>
        {isClearable && value ? (
          <IconButton
            icon="close"
            label={t('common.clearField', {label})}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </View>
      <ModalPanel
        title={(panel.view === 'form' && inlineCreation?.getLabel('')) || label}
        isOpen={panel.view !== 'closed'}
        onClose={() => changeView('closed')}>
        {panel.view === 'form' ? (
          inlineCreation?.renderForm({
            searchText: panel.searchText,
            onCreated: selectOption,
            onCancel: () => changeView('options'),
            onDirtyChange: setIsFormDirty,
          })
        ) : (
          <OptionPicker
            options={options}
            value={value}
            onSelect={selectOption}
            creation={
              inlineCreation && {
                getLabel: inlineCreation.getLabel,
                onPress: searchText => setPanel({view: 'form', searchText}),
              }
            }
          />
        )}
      </ModalPanel>
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  text: {flex: 1},
});
