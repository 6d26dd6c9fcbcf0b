import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { dayOf } from '../../src/rules/days';
import { PURCHASE_ENDINGS } from '../standIns/purchase';
import { changeConditions, useConditions } from './conditions';
import { purchase, services } from './services';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  values: readonly Value[];
  onChange(value: Value): void;
}

const SIZES = ['360×740', '320×568', '412×915', '740×360', '720×1024'];

const SWITCHES = [
  ['offline', 'Offline'],
  ['storageFull', 'Storage full'],
  ['notificationsDenied', 'Notifications denied'],
] as const;

function Choice<Value extends string | number>({
  label,
  value,
  values,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(values[event.target.selectedIndex])}
      >
        {values.map(it => (
          <option key={it}>{it}</option>
        ))}
      </select>
    </label>
  );
}

export function Panel(): ReactElement {
  const now = useConditions();
  return (
    <>
      <h2>Preview controls</h2>
      <label>
        Date
        <input
          type="date"
          value={dayOf(services.clock.now())}
          onChange={({ target }) =>
            changeConditions({
              daysAhead:
                differenceInCalendarDays(parseISO(target.value), new Date()) ||
                0,
            })
          }
        />
      </label>
      <button
        onClick={() => changeConditions({ daysAhead: now.daysAhead + 1 })}
      >
        Move a day ahead
      </button>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={now[name]}
            onChange={() => changeConditions({ [name]: !now[name] })}
          />
        </label>
      ))}
      <Choice
        label="A purchase ends"
        value={now.ending}
        values={PURCHASE_ENDINGS}
        onChange={ending => changeConditions({ ending })}
      />
      <button onClick={purchase.completeWaiting}>
        Complete a waiting purchase
      </button>
      <Choice
        label="Screen"
        value={now.size}
        values={SIZES}
        onChange={size => changeConditions({ size })}
      />
      <Choice
        label="Text scale"
        value={now.fontScale}
        values={[1, 1.3, 2]}
        onChange={fontScale => changeConditions({ fontScale })}
      />
      {now.reminder && <output>Notification due {now.reminder}</output>}
      {now.shared && <output>Last shared: {now.shared}</output>}
    </>
  );
}
