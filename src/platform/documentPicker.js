export const documentPicker = {};
