export const widgetsFeature = {};
