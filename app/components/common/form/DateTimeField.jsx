import { Picker } from '@react-native-picker/picker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { useFormValue } from './useFormValue';
import { colors, fonts, radii, sizes, spacing } from '../../../theme';
import Button from '../Button';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Text from '../Text';
import ValueRow from '../ValueRow';

const twoDigits = (number) => String(number).padStart(2, '0');
const QUARTER_HOURS = Array.from(
  { length: 96 },
  (_, index) => `${twoDigits(Math.floor(index / 4))}:${twoDigits((index % 4) * 15)}`
);

const CALENDAR_THEME = {
  selectedDayBackgroundColor: colors.primary,
  todayTextColor: colors.primary,
  dayTextColor: colors.heading,
  monthTextColor: colors.heading,
  textSectionTitleColor: colors.secondary,
  textDayFontFamily: fonts.regular,
  textDayHeaderFontFamily: fonts.regular,
  textMonthFontFamily: fonts.semibold,
  weekVerticalMargin: 0,
  'stylesheet.day.basic': {
    base: { alignSelf: 'stretch', height: sizes.target, alignItems: 'center', paddingTop: 7 },
  },
};

const renderArrow = (direction) => (
  <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} size={24} />
);

/** The value is a wall-clock time, 'YYYY-MM-DDTHH:mm'; the server applies the place's zone. */
export default function DateTimeField({ form, name, label }) {
  const { value, error, setValue } = useFormValue(form, name);
  const [isOpen, setOpen] = useState(false);
  const [day, time] = value ? value.split('T') : [format(new Date(), 'yyyy-MM-dd'), '18:00'];
  const choose = (nextDay, nextTime) => setValue(`${nextDay}T${nextTime}`);
  const finish = () => {
    choose(day, time);
    setOpen(false);
  };
  return (
    <>
      <ValueRow
        label={label}
        value={value && `${format(parseISO(day), 'EEE d MMM yyyy')}, ${time}`}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={() => setOpen(false)}
        footer={<Button label="Done" onPress={finish} />}>
        <Calendar
          testID="calendar"
          current={day}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          renderArrow={renderArrow}
          markedDates={{ [day]: { selected: true } }}
          onDayPress={({ dateString }) => choose(dateString, time)}
        />
        <Text variant="secondary">Local time at the place</Text>
        <Picker
          aria-label="Time"
          selectedValue={time}
          onValueChange={(next) => choose(day, next)}
          style={styles.time}>
          {[...new Set([...QUARTER_HOURS, time])].sort().map((option) => (
            <Picker.Item key={option} label={option} value={option} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  time: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.heading,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
