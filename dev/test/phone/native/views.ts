// Stands in for the native view hierarchy: view tags, layout and the life cycle of native views.
import { jest } from '@jest/globals'
import { Component, createElement } from 'react'
import { StyleSheet } from 'react-native'

export const WINDOW_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 }
const FLEXIBLE_HEIGHT = 520
const CONTENT_HEIGHT = 48
const TEXT_SIZE = { width: 64, height: 16 }

/** Callbacks for the views of one native class. Each receives the `NativeView`. */
interface ViewManager {
  onMount?(view): void
  onUpdate?(view, previousProps): void
  onUnmount?(view): void
}

const { flatten: flattenStyle } = StyleSheet
const managerByViewName = new Map<string, ViewManager>()
let lastViewTag = 0

export function registerViewManager(viewName: string, manager: ViewManager) {
  managerByViewName.set(viewName, manager)
}

function createViewClass(viewName: string) {
  const manager = managerByViewName.get(viewName)

  return class NativeView extends Component {
    static displayName = viewName
    viewTag = ++lastViewTag
    isAttached = true

    componentDidMount() {
      if (this.props.onLayout) this.emitEvent('onLayout', { layout: this.getLayout() })
      manager?.onMount?.(this)
    }

    componentDidUpdate(previousProps) {
      manager?.onUpdate?.(this, previousProps)
    }

    componentWillUnmount() {
      this.isAttached = false
      manager?.onUnmount?.(this)
    }

    emitEvent(handlerName: string, nativeEvent = {}) {
      setTimeout(() => this.isAttached && this.props[handlerName]?.({ nativeEvent, persist() {} }))
    }

    measureLayout(_ancestor, callback) {
      callback(...Object.values(this.getLayout()))
    }

    getLayout() {
      return { x: 0, y: 0, ...(viewName === 'Text' ? TEXT_SIZE : estimateSize(this.props)) }
    }

    measure() {}
    focus() {}
    setNativeProps() {}

    render() {
      return createElement(viewName, this.props)
    }
  }
}

/** No layout engine runs, so a view without a size in its style gets a typical one. */
function estimateSize({ style }) {
  const { width, height, flex, flexGrow } = flattenStyle(style) ?? {}
  const defaultHeight = flex || flexGrow ? FLEXIBLE_HEIGHT : CONTENT_HEIGHT
  return {
    width: typeof width === 'number' ? width : WINDOW_METRICS.width,
    height: typeof height === 'number' ? height : defaultHeight,
  }
}

function findNodeHandle(componentOrTag) {
  if (typeof componentOrTag === 'number') return componentOrTag
  let fiber = componentOrTag?._reactInternals
  while (fiber && !fiber.stateNode?.viewTag) fiber = fiber.child
  return fiber?.stateNode.viewTag ?? null
}

jest.doMock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: createViewClass('View'),
}))
jest.doMock('react-native/Libraries/Text/Text', () => ({
  __esModule: true,
  default: createViewClass('Text'),
}))
jest.doMock('react-native/Libraries/NativeComponent/NativeComponentRegistry', () => ({
  get: createViewClass,
}))
jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle,
  dispatchCommand() {},
}))
