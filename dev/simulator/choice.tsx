import type { ReactElement } from 'react';

interface Props<Value> {
  label: string;
  /** Values by their captions. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <div className="choice" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {Object.entries(options).map(([caption, option]) => (
          <button key={caption} aria-pressed={option === value} onClick={() => onChange(option)}>
            {caption}
          </button>
        ))}
      </div>
    </div>
  );
}
