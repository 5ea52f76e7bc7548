import { MS_PER_MINUTE } from '../../../utils/calendar'

/** The value of a datetime-local input, which is in the browser's time zone. */
function formatInputDate(isoTime) {
  const date = isoTime ? new Date(isoTime) : new Date()
  return new Date(date - date.getTimezoneOffset() * MS_PER_MINUTE).toISOString().slice(0, 16)
}

export default function Control({ control: { label, options, range }, value, onChange }) {
  function handleDateBlur({ target }) {
    if (target.value === target.defaultValue) return
    onChange(target.value ? new Date(target.value).toISOString() : null)
  }

  function renderInput() {
    if (range) {
      const handleChange = ({ target }) => onChange(target.valueAsNumber)
      return <input type="range" {...range} value={value} onChange={handleChange} />
    }
    if (!options) {
      return (
        <input
          type="datetime-local"
          defaultValue={formatInputDate(value)}
          onBlur={handleDateBlur}
        />
      )
    }
    const optionLabels = Object.keys(options)
    const isSelected = (key) => JSON.stringify(options[key]) === JSON.stringify(value)
    return (
      <select
        value={optionLabels.find(isSelected)}
        onChange={({ target }) => onChange(options[target.value])}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    )
  }

  return (
    <label>
      <span>{range ? `${label} ${value}°` : label}</span>
      {renderInput()}
    </label>
  )
}
