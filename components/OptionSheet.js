import { colors, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/**
 * @typedef {object} SheetOption
 * @property {string} value
 * @property {string} label
 * @property {string} [subtitle]
 * @property {string} [icon] Ionicons name
 * @property {boolean} [isDestructive]
 */

/**
 * A sheet of options that closes on selection. With `selectedValue` its rows
 * have the `radio` role; without, it is a menu of buttons.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {SheetOption[]} props.options
 * @param {string} [props.selectedValue]
 * @param {(value: string) => void} props.onSelect
 */
export function OptionSheet({
  message,
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}) {
  const isRadioGroup = selectedValue !== undefined;

  function selectValue(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <BottomSheet {...sheetProps}>
      {message && <AppText color={colors.secondary}>{message}</AppText>}
      <ListGroup
        role={isRadioGroup ? 'radiogroup' : undefined}
        dividerInset={options[0]?.icon ? undefined : spacing.lg}
      >
        {options.map(({ value, label, ...rowProps }) => (
          <ListRow
            key={value}
            title={label}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-checked={isRadioGroup ? value === selectedValue : undefined}
            trailing={
              value === selectedValue ? (
                <Icon
                  name='checkmark-circle'
                  size={22}
                  color={colors.primary}
                />
              ) : null
            }
            onPress={() => selectValue(value)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
