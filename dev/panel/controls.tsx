import type { ReactNode } from 'react'

interface ControlProps<Value> {
  label: string
  value: Value
  onChange(value: Value): void
}

export function PanelSection(props: { title: string; children: ReactNode }): ReactNode {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  )
}

export function ToggleControl({ label, value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <label>
      <span>{label}</span>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  )
}

export function SliderControl({
  label,
  value,
  onChange,
  ...range
}: ControlProps<number> & { min: number; max: number; step: number }): ReactNode {
  return (
    <label>
      <span>{label}</span>
      <input
        type="range"
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        {...range}
      />
      <code>{Number(value.toFixed(2))}</code>
    </label>
  )
}

export function SelectControl<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactNode {
  return (
    <label>
      <span>{label}</span>
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex])}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}
