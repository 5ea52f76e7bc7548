import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../hooks/useServices'

// Dims the picture and leaves mostly red, as the rest of night mode does.
const NIGHT_FILTER_STYLE = { backgroundColor: 'rgba(36,0,0,0.74)', pointerEvents: 'none' }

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
