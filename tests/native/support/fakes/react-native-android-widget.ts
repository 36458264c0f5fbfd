import { AppRegistry, NativeModules } from 'react-native';

/** Only the native half is a fake. The library's own JavaScript builds the trees and runs the task. */
const NAME = 'WearWidget';

let task;

const flattened = (node) => [node, ...(node.children ?? []).flatMap(flattened)];

/** The phone's home screen. */
export const launcher = {
  /** What the widget is, or null while none is placed. */
  info: null,
  /** Its trees, which stay when the app dies. */
  drawn: null,
  /** Starts the app without a screen, if it is not running. */
  wakeApp: async () => undefined,

  async run(work) {
    await launcher.wakeApp();
    await task({ ...launcher.info, ...work });
  },

  place(width = 170, height = 190) {
    launcher.info = { widgetName: NAME, widgetId: 1, width, height };
    return launcher.run({ widgetAction: 'WIDGET_ADDED' });
  },

  nodes: (scheme = 'light') => flattened(launcher.drawn[scheme]),

  texts: () => launcher.nodes().flatMap(({ props }) => props.text ?? []),

  /** Presses a button. Answers the work that this queues, which WorkManager may run late or more than once. */
  click(label) {
    const { clickAction, clickActionData } = launcher
      .nodes()
      .find(({ props }) => props.accessibilityLabel === label).props;
    return {
      widgetAction: 'WIDGET_CLICK',
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
      clickedAt: Date.now(),
    };
  },
};

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => (launcher.info?.widgetName === name ? [launcher.info] : []),
  drawWidgetById: (trees) => (launcher.drawn = trees),
};

const library = jest.requireActual('react-native-android-widget');

export const { FlexWidget, OverlapWidget, requestWidgetUpdate, SvgWidget, TextWidget } = library;

export function registerWidgetTaskHandler(handler) {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementationOnce((_name, provide) => (task = provide()));
  library.registerWidgetTaskHandler(handler);
}

export function reset() {
  Object.assign(launcher, { info: null, drawn: null });
}
