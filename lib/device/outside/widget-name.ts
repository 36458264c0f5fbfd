/** As in plugins/widgets.js. Both systems find the widget by this name. */
export const WIDGET_NAME = 'WearWidget';
