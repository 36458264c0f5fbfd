import { renderInExtension as render } from '../widget-runtime';

/** In a release, the extension draws nothing for any other view, and for the children of any other. */
const CONTAINERS = ['HStackView', 'VStackView', 'ZStackView', 'LinkView', 'TextView'];
const VIEWS = [...CONTAINERS, 'SpacerView', 'ImageView', 'GaugeView', 'ProgressView'];
const LARGEST_ACTIVITY = 4096;

function flattened(node) {
  if (!VIEWS.includes(node.type)) throw new Error(`A widget cannot draw ${node.type}.`);
  const children = CONTAINERS.includes(node.type) ? [node.props.children].flat(Infinity).filter(Boolean) : [];
  return [node, ...children.flatMap(flattened)];
}

function timerText(ms) {
  const [minutes, seconds] = new Date(ms).toISOString().slice(14, 19).split(':');
  return `${Math.floor(ms / 3_600_000)}:${minutes}:${seconds}`;
}

function textOf({ text, date, timerInterval, countsDown = true }) {
  if (!timerInterval) return date ? timerText(Math.abs(Date.now() - date)) : text;
  const { lower, upper } = timerInterval;
  const now = Math.min(Math.max(Date.now(), lower), upper);
  return timerText(countsDown ? upper - now : now - lower);
}

function seen(tree) {
  const nodes = flattened(tree).map(({ props }) => props);
  const modifiers = nodes.flatMap((props) => props.modifiers ?? []);
  return {
    texts: nodes.flatMap((props) => textOf(props) ?? []),
    links: [...nodes.map(({ destination }) => destination), ...modifiers.map(({ url }) => url)].filter(Boolean),
    ground: modifiers.find(({ $type }) => $type === 'containerBackground')?.style,
  };
}

/** The phone's side of WidgetKit and ActivityKit. */
export const widgetKit = {
  layouts: {},
  timeline: [],
  activities: [],
  allowsActivities: true,
  isAppInFront: () => true,

  /** What the widget shows by the clock. Before the app has given a timeline, that is the placeholder. */
  widget(widgetFamily = 'systemSmall', colorScheme = 'light') {
    const props = widgetKit.timeline.findLast(({ date }) => date <= Date.now())?.props ?? {};
    return seen(
      render(widgetKit.layouts.WearWidget, props, { widgetFamily, colorScheme, widgetRenderingMode: 'fullColor' }),
    );
  },

  activity(part = 'banner') {
    const [{ name, props, staleDate }] = widgetKit.activities;
    return seen(
      render(widgetKit.layouts[name], props, { colorScheme: 'light', isStale: staleDate <= Date.now() })[part],
    );
  },
};

function keepLayout(name, layout) {
  if (typeof layout !== 'string') throw new Error(`${name} is not marked 'widget'.`);
  widgetKit.layouts[name] = layout;
}

export function createWidget(name, layout) {
  keepLayout(name, layout);
  return {
    updateTimeline(entries) {
      JSON.stringify(entries, (key, value) => {
        if (value === null || value === undefined) throw new Error(`UserDefaults cannot hold the empty "${key}".`);
        return value;
      });
      widgetKit.timeline = entries;
    },
  };
}

export function createLiveActivity(name, layout) {
  keepLayout(name, layout);
  return {
    start(props, _url, staleDate) {
      if (!widgetKit.allowsActivities || !widgetKit.isAppInFront()) throw new Error('The activity cannot start.');
      if (JSON.stringify(props).length > LARGEST_ACTIVITY) throw new Error('The activity is too large.');
      widgetKit.activities.push({ name, props, staleDate });
    },
    getInstances: () =>
      widgetKit.activities.map((activity) => ({
        update: async (props, staleDate) => Object.assign(activity, { props, staleDate }),
        end: async () => (widgetKit.activities = widgetKit.activities.filter((other) => other !== activity)),
      })),
  };
}

export function reset() {
  Object.assign(widgetKit, { timeline: [], activities: [], allowsActivities: true });
}
