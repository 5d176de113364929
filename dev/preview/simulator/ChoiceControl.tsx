import type { ReactElement } from 'react';

export interface Choice<Value> {
  label: string;
  value: Value;
}

interface ChoiceControlProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactElement {
  const selectedIndex = choices.findIndex(choice => choice.value === value);
  return (
    <label>
      {label}
      <select
        value={selectedIndex}
        onChange={event => onChange(choices[Number(event.target.value)].value)}
      >
        {selectedIndex === -1 && <option value={-1}>{String(value)}</option>}
        {choices.map((choice, index) => (
          <option key={choice.label} value={index}>
            {choice.label}
          </option>
        ))}
      </select>
    </label>
  );
}
