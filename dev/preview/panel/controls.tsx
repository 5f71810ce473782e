import { useId, type ReactElement, type ReactNode } from 'react';

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Connects a control to a field of a stand-in. */
export function bindField<Target, Key extends keyof Target>(
  target: Target,
  key: Key,
): Binding<Target[Key]> {
  return { value: target[key], onChange: value => (target[key] = value) };
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SwitchProps extends Binding<boolean> {
  label: string;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value extends string> extends Binding<Value> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
