import { Component } from 'react'
import { useDispatch } from 'react-redux'
import { useTranslation } from '../../hooks/useTranslation'
import { reportCrash } from '../../store/statistics'
import Button from '../Button'
import EmptyState from '../EmptyState'
import ScreenFooter from '../ScreenFooter'
import ScreenFrame from '../ScreenFrame'

class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  componentDidCatch(error) {
    this.props.onError(error)
  }

  render() {
    if (!this.state.hasFailed) return this.props.children
    return <CrashView onRestart={() => this.setState({ hasFailed: false })} />
  }
}

function CrashView({ onRestart }) {
  const translate = useTranslation()
  return (
    <ScreenFrame>
      <EmptyState
        icon="partly-sunny-outline"
        title={translate('general.crash.title')}
        body={translate('general.crash.body')}
      />
      <ScreenFooter>
        <Button label={translate('general.crash.restart')} onPress={onRestart} />
      </ScreenFooter>
    </ScreenFrame>
  )
}

/** Replaces a screen that throws. The store is above it, so a restart loses no data. */
export default function CrashBoundary({ children }) {
  const dispatch = useDispatch()
  return <ErrorBoundary onError={(error) => dispatch(reportCrash(error))}>{children}</ErrorBoundary>
}
