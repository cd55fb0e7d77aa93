export const widgets = {};

export function registerWidgetTask() {}
