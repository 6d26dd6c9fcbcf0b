import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { dayOf } from '../../../src/rules/days';

interface DateTimePickerProps {
  value: Date;
  onValueChange(event: unknown, value: Date): void;
}

const LOOK = {
  colorScheme: 'dark',
  fontSize: 20,
  padding: 10,
  borderRadius: 12,
};

export default function DateTimePicker({
  value,
  onValueChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Time"
      style={LOOK}
      defaultValue={lightFormat(value, 'HH:mm')}
      onChange={event =>
        event.target.value &&
        onValueChange(event, new Date(`${dayOf(value)}T${event.target.value}`))
      }
    />
  );
}
