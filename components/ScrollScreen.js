import SaveFailedNotice from './SaveFailedNotice'
import ScreenFooter from './ScreenFooter'
import ScreenFrame from './ScreenFrame'
import ScreenHeader from './ScreenHeader'
import ScrollContent from './ScrollContent'

/** The common screen: a header with a back button, a scrolling column and an optional footer. */
export default function ScrollScreen({ footer, children, ...headerProps }) {
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      <ScrollContent hasFooter={Boolean(footer)}>
        <SaveFailedNotice />
        {children}
      </ScrollContent>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  )
}
