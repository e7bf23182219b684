import type { ReactNode } from 'react';

import { useId } from 'react';

export function PanelSection({
  children,
  title,
}: {
  children: ReactNode;
  title: string;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SelectProps<Value> {
  label: string;
  onChange: (value: Value) => void;
  options: { label: string; value: Value }[];
  value: Value;
}

export function Select<Value>({
  label,
  onChange,
  options,
  value,
}: SelectProps<Value>) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        onChange={({ target }) => onChange(options[target.selectedIndex].value)}
        value={options.findIndex((option) => option.value === value)}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  label: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ isChecked, label, onChange }: CheckboxProps) {
  return (
    <label className="checkbox">
      <input
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
        type="checkbox"
      />
      {label}
    </label>
  );
}
