import { useState } from 'react'
import { useDispatch } from 'react-redux'
import FadeIn from '../components/FadeIn'
import PermissionStep from '../components/firstLaunch/PermissionStep'
import WelcomeStep from '../components/firstLaunch/WelcomeStep'
import ScreenFrame from '../components/ScreenFrame'
import { useBackButton } from '../hooks/useBackButton'
import { updateSettings } from '../store/settingsSlice'

export default function FirstLaunchScreen() {
  const dispatch = useDispatch()
  const [step, setStep] = useState('welcome')
  useBackButton(step === 'welcome' ? null : () => setStep('welcome'))

  return (
    <ScreenFrame>
      <FadeIn key={step} style={{ flex: 1 }}>
        {step === 'welcome' && <WelcomeStep onContinue={() => setStep('location')} />}
        {step === 'location' && (
          <PermissionStep name="location" onContinue={() => setStep('camera')} />
        )}
        {step === 'camera' && (
          <PermissionStep
            name="camera"
            onContinue={() => dispatch(updateSettings({ hasCompletedFirstLaunch: true }))}
          />
        )}
      </FadeIn>
    </ScreenFrame>
  )
}
