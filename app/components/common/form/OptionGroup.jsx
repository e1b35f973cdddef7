import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FieldError from '../FieldError';
import Text from '../Text';

export default function OptionGroup({ label, error, options, role, isChosen, onPress }) {
  return (
    <View style={styles.group}>
      <Text variant="strong">{label}</Text>
      <FieldError message={error} />
      <ChipRow wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.id}
            role={role}
            label={option.label}
            icon={option.icon}
            selected={isChosen(option.id)}
            onPress={() => onPress(option.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
