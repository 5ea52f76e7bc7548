import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { NIGHT_FILTER_COLOR } from '../theme'

const NIGHT_FILTER_STYLE = { backgroundColor: NIGHT_FILTER_COLOR, pointerEvents: 'none' }

/** The camera preview. It runs for as long as it is mounted. */
export default function CameraLayer({
  preview: { handleReady, handleStop },
  isNightMode,
  onError,
}) {
  const { camera } = useServices()
  useEffect(() => handleStop, [handleStop])
  return (
    <>
      <camera.Preview style={StyleSheet.absoluteFill} onReady={handleReady} onError={onError} />
      {isNightMode && <View className="absolute inset-0" style={NIGHT_FILTER_STYLE} />}
    </>
  )
}
