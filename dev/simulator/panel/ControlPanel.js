import { useSyncExternalStore } from 'react'
import Control from './Control'
import { CONTROL_GROUPS, DATA_PRESETS } from './controls'

export default function ControlPanel({ simulator: { world, replaceData }, onRestart }) {
  const settings = useSyncExternalStore(world.subscribe, world.getSettings)

  function handleChange(control, value) {
    world.updateSettings({ [control.name]: value })
    if (control.shouldRestart) onRestart()
  }

  return (
    <>
      {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
        <section key={title}>
          <h2>{title}</h2>
          {controls.map((control) => (
            <Control
              key={control.name}
              control={control}
              value={settings[control.name]}
              onChange={(value) => handleChange(control, value)}
            />
          ))}
        </section>
      ))}
      <section>
        <h2>Replace all data with</h2>
        <div>
          {Object.entries(DATA_PRESETS).map(([label, data]) => (
            <button key={label} type="button" onClick={() => replaceData(data).then(onRestart)}>
              {label}
            </button>
          ))}
        </div>
      </section>
    </>
  )
}
