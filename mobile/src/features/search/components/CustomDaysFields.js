import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SelectField } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { formatDate, formatDateWithYear } from '../../../utils/dates';

const FIELD_LABELS = { firstDay: 'From', lastDay: 'To' };
const MIN_FIELD_WIDTH = 136;

export function CustomDaysFields({ days, today, onChange }) {
  const { DateTimePicker } = useServices().pickers;
  const styles = useStyles(createStyles);
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const [openField, setOpenField] = useState(null);

  function handleConfirm(date) {
    const day = formatDate(date, 'iso');
    const nextDays = { ...days, [openField]: day };
    setOpenField(null);
    // A day beyond the other end takes that end with it, so the range is never reversed.
    onChange(nextDays.firstDay <= nextDays.lastDay ? nextDays : { firstDay: day, lastDay: day });
  }

  return (
    <>
      <View style={styles.fields}>
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
          <SelectField
            key={field}
            label={label}
            icon="calendar-blank-outline"
            hasChevron={false}
            value={formatDateWithYear(parseISO(days[field]), 'short')}
            onPress={() => setOpenField(field)}
            style={[styles.field, { flexBasis }]}
          />
        ))}
      </View>
      {openField && (
        <DateTimePicker
          mode="date"
          title={FIELD_LABELS[openField]}
          value={parseISO(days[openField])}
          minimumDate={parseISO(today)}
          onConfirm={handleConfirm}
          onCancel={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const createStyles = theme => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[2] },
  field: { flexGrow: 1, flexShrink: 1 },
});
