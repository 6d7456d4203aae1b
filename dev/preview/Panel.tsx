import { type ReactNode, useSyncExternalStore } from 'react';

import type { PermissionStatus } from '@/device/types';
import { isOpen } from '@/domain/transitions';
import { selectCases } from '@/store/cases';
import type { Case } from '@/types/api';

import accounts from '../accounts.json';
import type { PhoneState } from '../stand-ins/device/controls';
import type { Phone } from './phone';

const DEGREES_PER_KILOMETRE = 0.009;
const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'askable', 'blocked'];
const switches = {
  isAirplaneMode: 'Airplane mode',
  isInForeground: 'App in the foreground',
  canDial: 'Phone can dial',
  willGrantPrompt: 'Allow at system prompts',
} satisfies Partial<Record<keyof PhoneState, string>>;

function formatCase({ caseNo, village }: Case): string {
  return `${village.pinyinName} ${caseNo.slice(-3)}`;
}

/** Sets the stand-ins of the phone in the frame. */
export function Panel({ phone: { controls, store } }: { phone: Phone }): ReactNode {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const openCases = useSyncExternalStore(store.subscribe, () => selectCases(store.getState())).filter(({ status }) =>
    isOpen(status),
  );
  const positions = openCases.flatMap((record) => [
    { label: `At ${formatCase(record)}`, value: { lat: record.lat + DEGREES_PER_KILOMETRE / 25, lng: record.lng } },
    {
      label: `2 km from ${formatCase(record)}`,
      value: { lat: record.lat + DEGREES_PER_KILOMETRE * 2, lng: record.lng },
    },
  ]);
  const codes = openCases.flatMap((record) => [
    { label: `Case code of ${formatCase(record)}`, value: record.id },
    ...record.earTags.map(({ tagNo }) => ({ label: `Tag ${tagNo} of ${formatCase(record)}`, value: tagNo })),
  ]);
  const showCode = (codeInView: string): void => controls.update({ codeInView });

  return (
    <aside className="panel">
      <fieldset>
        <legend>Test logins</legend>
        <div>{accounts.map(({ username }) => username).join(', ')}</div>
        <div>Password: {accounts[0]?.password}</div>
      </fieldset>
      <fieldset>
        <legend>Position</legend>
        <div>{state.position ? `${state.position.lat.toFixed(5)}, ${state.position.lng.toFixed(5)}` : 'No fix'}</div>
        <Menu
          label="Move the phone…"
          options={[...positions, { label: 'No fix', value: null }]}
          onChoose={(position) => controls.update({ position })}
        />
      </fieldset>
      <fieldset>
        <legend>Next scanned code</legend>
        <div>{state.codeInView || 'None'}</div>
        <button onClick={() => showCode(`1421182${String(Date.now()).slice(-8)}`)}>A new pig tag</button>
        <Menu label="A code from an open case…" options={codes} onChoose={showCode} />
        <form action={(form) => showCode(String(form.get('code')))}>
          <input name="code" aria-label="Any code" placeholder="Any code" />
          <button>Show</button>
        </form>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {Object.entries(switches).map(([name, label]) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={state[name as keyof typeof switches]}
              onChange={({ target }) => controls.update({ [name]: target.checked })}
            />
          </label>
        ))}
        {Object.entries(state.permissions).map(([name, status]) => (
          <label key={name}>
            Permission: {name}
            <select
              value={status}
              onChange={({ target }) =>
                controls.update({ permissions: { ...state.permissions, [name]: target.value } })
              }
            >
              {PERMISSION_STATUSES.map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Calls, links and notifications</legend>
        {state.activity.map((text, index) => (
          <div key={index}>{text}</div>
        ))}
      </fieldset>
    </aside>
  );
}

interface MenuProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  onChoose: (value: Value) => void;
}

function Menu<Value>({ label, options, onChoose }: MenuProps<Value>): ReactNode {
  function chooseOption(index: number): void {
    const option = options[index];
    if (option) onChoose(option.value);
  }

  return (
    <select aria-label={label} value="" onChange={({ target }) => chooseOption(Number(target.value))}>
      <option value="">{label}</option>
      {options.map((option, index) => (
        <option key={index} value={index}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
