import { memo } from 'react'
import { useTranslation } from '../../hooks/useTranslation'
import { createRange } from '../../utils/arrays'
import SegmentedControl from '../SegmentedControl'

const MAX_NAMED_FACE_COUNT = 3

function FaceSelector({ faceCount, faceIndex, onSelect }) {
  const translate = useTranslation()
  const options = createRange(faceCount).map((index) => {
    const number = index + 1
    const isNamed = faceCount <= MAX_NAMED_FACE_COUNT
    return {
      value: index,
      label: isNamed ? translate('report.faceNumber', { number }) : `${number}`,
    }
  })
  return (
    <SegmentedControl
      label={translate('report.roofFace')}
      surface="background"
      options={options}
      value={faceIndex}
      onChange={onSelect}
    />
  )
}

export default memo(FaceSelector)
