export const vehicleFeature = {};
