import { TZDate } from '@date-fns/tz';
import { format, parse } from 'date-fns';
import { useEffect, useRef } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input, in place of the system's picker. */
export function DateTimeDialog(props) {
  const { mode, title, value, timeZone, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  const formatInput = date => format(new TZDate(date, timeZone), INPUT_FORMATS[mode]);
  const formatLimit = date => (mode === 'date' && date ? formatInput(date) : undefined);

  function handleSubmit(event) {
    event.preventDefault();
    const text = new FormData(event.target).get('value');
    const reference = new TZDate(value, timeZone);
    const picked = parse(text, INPUT_FORMATS[mode], reference);
    if (mode === 'date') {
      picked.setHours(reference.getHours(), reference.getMinutes());
    }
    onConfirm(new Date(picked.getTime()));
  }

  return (
    <dialog ref={dialogRef} aria-label={title} onCancel={onCancel}>
      <form onSubmit={handleSubmit}>
        <input
          aria-label={title}
          name="value"
          type={mode}
          required
          defaultValue={formatInput(value)}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
        />{' '}
        <button type="button" onClick={onCancel}>
          Cancel
        </button>{' '}
        <button type="submit">Done</button>
      </form>
    </dialog>
  );
}
