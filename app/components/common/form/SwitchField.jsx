import { StyleSheet, Switch, View } from 'react-native';

import { useFormValue } from './useFormValue';
import { colors, sizes, spacing } from '../../../theme';
import FieldError from '../FieldError';
import Text from '../Text';

export default function SwitchField({ form, name, label }) {
  const { value, error, setValue } = useFormValue(form, name);
  return (
    <View>
      <View style={styles.row}>
        <Text aria-hidden onPress={() => setValue(!value)} style={styles.label}>
          {label}
        </Text>
        <Switch
          aria-label={label}
          value={!!value}
          onValueChange={setValue}
          trackColor={{ false: colors.dashed, true: colors.primary }}
          thumbColor={colors.card}
          activeThumbColor={colors.card}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, paddingVertical: spacing.md },
});
